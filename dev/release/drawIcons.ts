/** Draws every icon in assets/ from assets/mark.svg. */
import path from 'node:path';

import sharp from 'sharp';

import { colours } from '../../src/theme/tokens';

const ASSETS = path.join(__dirname, '../../assets');

interface Icon {
    size: number;
    /** The mark's diameter as a share of the icon's side. */
    scale: number;
    /** `silhouette` is for the icons that Android tints itself. */
    style: 'square' | 'rounded' | 'clear' | 'silhouette';
}

// A launcher may crop an adaptive icon to the middle 66 of its 108 dp.
const ADAPTIVE_SCALE = 0.52;

const ICONS: Record<string, Icon> = {
    'icon.png': { size: 1024, scale: 0.82, style: 'square' },
    'adaptive-icon.png': { size: 1024, scale: ADAPTIVE_SCALE, style: 'clear' },
    'monochrome-icon.png': { size: 1024, scale: ADAPTIVE_SCALE, style: 'silhouette' },
    'notification-icon.png': { size: 96, scale: 1, style: 'silhouette' },
    'splash-icon.png': { size: 1024, scale: 1, style: 'clear' },
    'favicon.png': { size: 48, scale: 0.88, style: 'rounded' },
};

function fill(size: number, colour: string, radius = 0): Buffer {
    const box = `width="${size}" height="${size}"`;
    return Buffer.from(`<svg ${box}><rect ${box} rx="${radius}" fill="${colour}"/></svg>`);
}

async function draw(file: string, { size, scale, style }: Icon) {
    const margin = Math.round((size * (1 - scale)) / 2);
    const input = await sharp(path.join(ASSETS, 'mark.svg'))
        .resize(size - 2 * margin)
        .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
        .toBuffer();
    const image = {
        // The App Store refuses an icon with an alpha channel.
        square: () => sharp(input).flatten({ background: colours.page }),
        rounded: () => sharp(fill(size, colours.page, size * 0.22)).composite([{ input }]),
        clear: () => sharp(input),
        silhouette: () => sharp(fill(size, 'white')).composite([{ input, blend: 'dest-in' }]),
    }[style]();
    await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS, file));
    console.log(`assets/${file}`);
}

for (const [file, icon] of Object.entries(ICONS)) void draw(file, icon);
