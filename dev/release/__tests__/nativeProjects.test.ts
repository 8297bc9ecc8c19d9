/** Generates the iOS and Android projects in a temporary copy, which needs no SDK, and reads what they ask for. */
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import { packages } from '../../../package-lock.json';
import { colours } from '../../../src/theme/tokens';
import { REPOSITORY, runExpo } from '../runExpo';

let copy;

beforeAll(async () => {
    copy = mkdtempSync(path.join(tmpdir(), 'limberday-prebuild-'));
    for (const name of ['package.json', 'app.config.js', 'app.config.base.js', 'assets', 'plugins']) {
        cpSync(path.join(REPOSITORY, name), path.join(copy, name), { recursive: true });
    }
    symlinkSync(path.join(REPOSITORY, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
    await runExpo(copy, ['prebuild', '--no-install']);
}, 180_000);

afterAll(() => rmSync(copy, { recursive: true }));

describe('iOS', () => {
    const read = (name) => plist.parse(readFileSync(path.join(copy, 'ios/Limberday', name), 'utf8'));

    test('is entitled to HealthKit alone: no push, no background delivery', () => {
        expect(read('Limberday.entitlements')).toEqual({ 'com.apple.developer.healthkit': true });
    });

    test('explains its use of Apple Health, and asks for nothing else', () => {
        const info = read('Info.plist');
        expect(Object.fromEntries(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
            NSHealthShareUsageDescription: expect.stringContaining(
                'sleep, resting heart rate, heart rate variability, steps and workouts',
            ),
            NSHealthUpdateUsageDescription: expect.stringContaining('only reads'),
        });
        expect(info.UIBackgroundModes).toBeUndefined();
    });

    test('refuses plain HTTP', () => {
        expect(read('Info.plist').NSAppTransportSecurity).toEqual({
            NSAllowsArbitraryLoads: false,
            NSAllowsLocalNetworking: false,
        });
    });

    test('keeps local data out of backups', () => {
        expect(read('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
    });

    test('is Limberday, dark and upright', () => {
        expect(read('Info.plist')).toMatchObject({
            CFBundleDisplayName: 'Limberday',
            UIUserInterfaceStyle: 'Dark',
            UISupportedInterfaceOrientations: [
                'UIInterfaceOrientationPortrait',
                'UIInterfaceOrientationPortraitUpsideDown',
            ],
        });
    });
});

describe('Android', () => {
    const read = (name) => XML.readXMLAsync({ path: path.join(copy, 'android/app/src/main', name) });
    const permissionsIn = ({ manifest }, merging?) =>
        (manifest['uses-permission'] ?? [])
            .filter(({ $ }) => $['tools:node'] === merging)
            .map(({ $ }) => $['android:name']);
    const application = async () => (await read('AndroidManifest.xml')).manifest.application[0];

    test("asks only for what it uses, once the installed libraries' manifests are merged in", async () => {
        const app = await read('AndroidManifest.xml');
        const libraries = await Promise.all(
            Object.keys(packages)
                .map((folder) => path.join(REPOSITORY, folder, 'android/src/main/AndroidManifest.xml'))
                .filter(existsSync)
                .map((file) => XML.readXMLAsync({ path: file })),
        );
        const merged = new Set([app, ...libraries].flatMap((file) => permissionsIn(file)));
        for (const blocked of permissionsIn(app, 'remove')) merged.delete(blocked);

        expect([...merged].sort()).toEqual(
            [
                'ACCESS_NETWORK_STATE',
                'INTERNET',
                'POST_NOTIFICATIONS',
                'RECEIVE_BOOT_COMPLETED',
                'VIBRATE',
                'health.READ_EXERCISE',
                'health.READ_HEALTH_DATA_HISTORY',
                'health.READ_HEART_RATE_VARIABILITY',
                'health.READ_RESTING_HEART_RATE',
                'health.READ_SLEEP',
                'health.READ_STEPS',
            ].map((name) => `android.permission.${name}`),
        );
    });

    test('blocks the push, badge, biometric and referrer permissions that come from Maven libraries', async () => {
        expect(permissionsIn(await read('AndroidManifest.xml'), 'remove')).toEqual(
            expect.arrayContaining([
                'com.google.android.c2dm.permission.RECEIVE',
                'android.permission.READ_APP_BADGE',
                'android.permission.USE_BIOMETRIC',
                'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
            ]),
        );
    });

    test('refuses plain HTTP', async () => {
        expect((await application()).$['android:usesCleartextTraffic']).toBe('false');
    });

    test.each(['cloud-backup', 'device-transfer'])('keeps local data out of %s', async (route) => {
        const { $ } = await application();
        expect($['android:allowBackup']).toBe('false');
        const rules = await read(`res/${$['android:dataExtractionRules'].slice(1)}.xml`);
        expect(rules['data-extraction-rules'][route]).toEqual([
            {
                exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
                    $: { domain, path: '.' },
                })),
            },
        ]);
    });

    test('has what Health Connect needs before it will show its dialog', async () => {
        const entries = JSON.stringify(await application());
        expect(entries).toContain('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
        expect(entries).toContain('android.intent.category.HEALTH_PERMISSIONS');
        expect(readFileSync(path.join(copy, 'android/gradle.properties'), 'utf8')).toContain(
            'android.minSdkVersion=26',
        );
    });

    test('is upright, on the page colour from the icon to the first screen', async () => {
        expect((await application()).activity[0].$['android:screenOrientation']).toBe('portrait');
        const { resources } = await read('res/values/colors.xml');
        expect(Object.fromEntries(resources.color.map(({ $, _ }) => [$.name, _]))).toMatchObject({
            iconBackground: colours.page,
            splashscreen_background: colours.page,
            activityBackground: colours.page,
        });
    });
});
