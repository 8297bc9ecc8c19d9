/**
 * Has Health Connect's privacy-policy link open the policy at `url`. react-native-health-connect points both of that
 * link's entries at the main activity, and this moves them. Mods run in reverse, so list this before it.
 */
const { mkdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod, withStringsXml } = require('expo/config-plugins');

const ACTIVITY = 'PrivacyPolicyActivity';
const UP_TO_ANDROID_13 = 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE';
const FROM_ANDROID_14 = 'ViewPermissionUsageActivity';

const nameOf = (element) => element.$['android:name'];

const withEntries = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        const main = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
        const filter = main['intent-filter'].find(({ action }) => action?.map(nameOf).includes(UP_TO_ANDROID_13));
        const alias = application['activity-alias']?.find((element) => nameOf(element) === FROM_ANDROID_14);
        if (!filter || !alias) {
            throw new Error("Health Connect's entries are missing. List this before react-native-health-connect.");
        }

        const name = `.${ACTIVITY}`;
        main['intent-filter'] = main['intent-filter'].filter((other) => other !== filter);
        alias.$['android:targetActivity'] = name;
        application.activity = [
            ...application.activity.filter((other) => nameOf(other) !== name),
            {
                $: {
                    'android:name': name,
                    'android:exported': 'true',
                    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
                },
                'intent-filter': [filter],
            },
        ];
        return mod;
    });

const withAddress = (config, url) =>
    withStringsXml(config, (mod) => {
        // Unformatted, so that %20 is no placeholder. Not marked untranslatable, because Expo then skips escaping.
        const address = { $: { name: 'privacy_policy_url', formatted: 'false' }, _: url };
        mod.modResults = AndroidConfig.Strings.setStringItem([address], mod.modResults);
        return mod;
    });

const withActivity = (config) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            const appId = mod.android.package;
            const source = await readFile(path.join(__dirname, `${ACTIVITY}.kt`), 'utf8');
            const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/java', ...appId.split('.'));
            await mkdir(folder, { recursive: true });
            await writeFile(
                path.join(folder, `${ACTIVITY}.kt`),
                `package ${AndroidConfig.Package.kotlinSanitized(appId)}\n\n${source}`,
            );
            return mod;
        },
    ]);

module.exports = (config, { url }) => withActivity(withAddress(withEntries(config), url));
