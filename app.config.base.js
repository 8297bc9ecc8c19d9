/** The app config that the release (app.config.js) and the preview (dev/app.config.js) share. */
const { version, description } = require('./package.json');

const PAGE_COLOUR = '#141B20';
const ACCENT_COLOUR = '#C9F06B';

const healthPermissions = [
    'READ_SLEEP',
    'READ_RESTING_HEART_RATE',
    'READ_HEART_RATE_VARIABILITY',
    'READ_STEPS',
    'READ_EXERCISE',
    'READ_HEALTH_DATA_HISTORY',
].map((name) => `android.permission.health.${name}`);

/** What Gradle would otherwise merge in. */
const blockedPermissions = [
    // Expo's template and expo-file-system.
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    // NetInfo, for Wi-Fi details.
    'android.permission.ACCESS_WIFI_STATE',
    // AndroidX Biometric, which expo-secure-store links.
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    // Play's install referrer, which expo-notifications links through expo-application.
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    // Firebase Messaging, which expo-notifications links.
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
    // ShortcutBadger, which expo-notifications links.
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const healthKit = {
    background: false,
    NSHealthShareUsageDescription:
        'Limberday reads your sleep, resting heart rate, heart rate variability, steps and workouts to work out and explain your daily readiness. They stay on this phone unless you choose to share.',
    // App Store validation wants this text even from an app that never asks to write.
    NSHealthUpdateUsageDescription: 'Limberday only reads from Apple Health. It never adds or changes anything there.',
};

/**
 * @param {{ root: string, appId: string }} project `root` leads from the Expo project to the repository's root.
 * @returns {import('expo/config').ExpoConfig}
 */
function createAppConfig({ root, appId }) {
    const asset = (name) => `${root}/assets/${name}.png`;

    return {
        name: 'Limberday',
        slug: 'limberday',
        version,
        description,
        orientation: 'portrait',
        userInterfaceStyle: 'dark',
        backgroundColor: PAGE_COLOUR,
        primaryColor: ACCENT_COLOUR,
        icon: asset('icon'),
        ios: {
            bundleIdentifier: appId,
            supportsTablet: false,
            config: { usesNonExemptEncryption: false },
            infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
        },
        android: {
            package: appId,
            adaptiveIcon: {
                foregroundImage: asset('adaptive-icon'),
                monochromeImage: asset('monochrome-icon'),
                backgroundColor: PAGE_COLOUR,
            },
            allowBackup: false,
            permissions: healthPermissions,
            blockedPermissions,
        },
        web: { favicon: asset('favicon'), lang: 'en-GB', themeColor: PAGE_COLOUR },
        plugins: [
            `${root}/plugins/withoutPush`,
            `${root}/plugins/withoutDeviceTransfer`,
            ['@kingstinct/react-native-healthkit', healthKit],
            'react-native-health-connect',
            // Health Connect needs Android 8.
            ['expo-build-properties', { android: { minSdkVersion: 26 } }],
            ['expo-notifications', { icon: asset('notification-icon'), color: ACCENT_COLOUR }],
            ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
            ['expo-splash-screen', { image: asset('splash-icon'), imageWidth: 160, backgroundColor: PAGE_COLOUR }],
        ],
    };
}

module.exports = { createAppConfig };
