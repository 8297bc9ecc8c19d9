/** Generates the iOS and Android projects in a temporary copy, which needs no SDK, and reads what they ask for. */
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { packages } from '../../../package-lock.json';
import { colours } from '../../../src/theme/tokens';
import { REPOSITORY, runExpo } from '../runExpo';

const settings = { PRIVACY_POLICY_URL: "https://example.com/@club/players'%20privacy%20policy?a=$b&c=<d>#health" };

function copyProject() {
    const folder = mkdtempSync(path.join(tmpdir(), 'limberday-prebuild-'));
    for (const name of ['package.json', 'app.config.js', 'app.config.base.js', 'assets', 'plugins']) {
        cpSync(path.join(REPOSITORY, name), path.join(folder, name), { recursive: true });
    }
    symlinkSync(path.join(REPOSITORY, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
    return folder;
}

let copy;

beforeAll(async () => {
    copy = copyProject();
    await runExpo(copy, ['prebuild', '--no-install'], settings);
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

    test('needs Android 8, as Health Connect does', () => {
        expect(readFileSync(path.join(copy, 'android/gradle.properties'), 'utf8')).toContain(
            'android.minSdkVersion=26',
        );
    });

    describe("Health Connect's privacy-policy link", () => {
        const handling = (name, elements) =>
            elements.filter((element) => JSON.stringify(element['intent-filter']).includes(name)).map(({ $ }) => $);
        const entriesIn = (app) => ({
            upToAndroid13: handling('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE', app.activity),
            fromAndroid14: handling('android.intent.category.HEALTH_PERMISSIONS', app['activity-alias']),
        });
        const leadingTo = (activity) => ({
            upToAndroid13: [{ 'android:name': activity, 'android:exported': 'true' }],
            fromAndroid14: [
                {
                    'android:targetActivity': activity,
                    'android:exported': 'true',
                    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
                },
            ],
        });
        /** What a prebuild would make of the project's manifest. It writes nothing. */
        const introspect = async (project, env) => {
            const { stdout } = await runExpo(project, ['config', '--type', 'introspect', '--json'], env);
            return JSON.parse(stdout)._internal.modResults.android.manifest.manifest.application[0];
        };

        test('leads to the policy activity alone, and the launcher still to the app', async () => {
            const app = await application();
            expect(entriesIn(app)).toMatchObject(leadingTo('.PrivacyPolicyActivity'));
            expect(handling('android.intent.category.LAUNCHER', app.activity)).toMatchObject([
                { 'android:name': '.MainActivity' },
            ]);
        });

        test('has its address as an escaped resource, which the activity reads', async () => {
            expect(readFileSync(path.join(copy, 'android/app/src/main/res/values/strings.xml'), 'utf8')).toContain(
                String.raw`<string name="privacy_policy_url" formatted="false">https://example.com/\@club/players\'%20privacy%20policy?a=$b&amp;c=%3Cd%3E#health</string>`,
            );
            const main = await AndroidConfig.Paths.getMainActivityAsync(copy);
            const source = readFileSync(path.join(main.path, '../PrivacyPolicyActivity.kt'), 'utf8');
            expect(source.split('\n')[0]).toBe(main.contents.match(/^package .+/)[0]);
            expect(source).toContain('class PrivacyPolicyActivity ');
            expect(source).toContain('getString(R.string.privacy_policy_url)');
        });

        test('stays the same through a second prebuild', async () => {
            expect((await introspect(copy, settings)).activity).toEqual((await application()).activity);
        });

        test('leads to the app in a build with no address', async () => {
            const bare = copyProject();
            const app = await introspect(bare, { PRIVACY_POLICY_URL: '' }).finally(() =>
                rmSync(bare, { recursive: true }),
            );
            expect(entriesIn(app)).toMatchObject(leadingTo('.MainActivity'));
            expect(app.activity).toHaveLength(1);
        });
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
