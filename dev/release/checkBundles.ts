/** Exports the iOS and Android release bundles, fails if either holds code that must not ship, and prints sizes. */
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import * as z from 'zod';

import { sum } from '../../src/utils/numbers';
import { REPOSITORY, runExpo } from './runExpo';
import { strayModules } from './strayModules';

const platformFiles = z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) });
const exportMetadata = z.object({ fileMetadata: z.record(z.string(), z.unknown()) });
const sourceMap = z.object({ sources: z.array(z.string()) });

const output = mkdtempSync(path.join(tmpdir(), 'limberday-bundles-'));

function exportBundles(...options: string[]) {
    return runExpo(REPOSITORY, ['export', '--source-maps', '--output-dir', output, ...options]);
}

function readJson(file: string): unknown {
    return JSON.parse(readFileSync(path.join(output, file), 'utf8'));
}

function exportedFor(platform: string) {
    return platformFiles.parse(exportMetadata.parse(readJson('metadata.json')).fileMetadata[platform]);
}

function megabytes(files: string[]): string {
    const bytes = sum([...new Set(files)].map((file) => statSync(path.join(output, file)).size));
    return `${(bytes / 1e6).toFixed(2)} MB`;
}

async function checkContents() {
    // The bytecode's source map leaves JSON modules out, so this reads the JavaScript's.
    await exportBundles('--no-bytecode');
    const faults = ['ios', 'android'].flatMap((platform) => {
        const { sources } = sourceMap.parse(readJson(`${exportedFor(platform).bundle}.map`));
        return strayModules(sources).map((file) => `The ${platform} bundle holds ${file}, which must not ship.`);
    });
    if (faults.length > 0) throw new Error(faults.join('\n'));
    console.log('The iOS and Android bundles hold nothing from dev/, e2e/ or server/.');
}

async function printSizes() {
    if (process.platform === 'linux' && process.arch !== 'x64') {
        console.log('Sizes not measured: on Linux the Hermes compiler runs only on x64.');
        return;
    }
    await exportBundles('--platform', 'android');
    const { bundle, assets } = exportedFor('android');
    const withAssets = megabytes([bundle, ...assets.map((asset) => asset.path)]);
    console.log(`Android bytecode: ${megabytes([bundle])}, or ${withAssets} with assets.`);
}

checkContents()
    .then(printSizes)
    .catch((error: Error) => {
        console.error(error.message);
        process.exitCode = 1;
    })
    .finally(() => rmSync(output, { recursive: true, force: true }));
