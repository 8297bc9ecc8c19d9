/** Keeps the app's files out of phone-to-phone transfer, which ignores `allowBackup` from Android 12. */
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE = 'data_extraction_rules';

const everything = ['root', 'file', 'database', 'sharedpref', 'external']
    .map((domain) => `        <exclude domain="${domain}" path="." />`)
    .join('\n');

const rules = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
${everything}
    </cloud-backup>
    <device-transfer>
${everything}
    </device-transfer>
</data-extraction-rules>
`;

module.exports = (config) => {
    config = withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.$['android:dataExtractionRules'] = `@xml/${RESOURCE}`;
        return mod;
    });
    return withDangerousMod(config, [
        'android',
        async (mod) => {
            const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
            await mkdir(folder, { recursive: true });
            await writeFile(path.join(folder, `${RESOURCE}.xml`), rules);
            return mod;
        },
    ]);
};
