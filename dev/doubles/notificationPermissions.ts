/** What expo-notifications reports in each state of each platform's permission. */
import {
    IosAlertStyle,
    IosAuthorizationStatus,
    type NotificationPermissionsStatus,
    PermissionStatus,
} from 'expo-notifications';

const { DENIED, GRANTED, UNDETERMINED } = PermissionStatus;

function reported(
    status: PermissionStatus,
    rest?: Partial<NotificationPermissionsStatus>,
): NotificationPermissionsStatus {
    return { status, expires: 'never', granted: status === GRANTED, canAskAgain: status !== DENIED, ...rest };
}

function onIos(status: PermissionStatus, authorisation: IosAuthorizationStatus) {
    return reported(status, {
        ios: {
            status: authorisation,
            alertStyle: IosAlertStyle.BANNER,
            allowsAlert: null,
            allowsAnnouncements: null,
            allowsBadge: null,
            allowsCriticalAlerts: null,
            allowsDisplayInCarPlay: null,
            allowsDisplayInNotificationCenter: null,
            allowsDisplayOnLockScreen: null,
            allowsPreviews: null,
            allowsSound: null,
            providesAppNotificationSettings: null,
        },
    });
}

export const permissionStates = {
    'iOS, not asked': onIos(UNDETERMINED, IosAuthorizationStatus.NOT_DETERMINED),
    'iOS, allowed': onIos(GRANTED, IosAuthorizationStatus.AUTHORIZED),
    'iOS, provisional': onIos(UNDETERMINED, IosAuthorizationStatus.PROVISIONAL),
    'iOS, refused': onIos(DENIED, IosAuthorizationStatus.DENIED),
    'Android, not asked': reported(DENIED, { canAskAgain: true }),
    'Android, allowed': reported(GRANTED),
    'Android, refused once': reported(DENIED, { canAskAgain: true }),
    'Android, refused for good': reported(DENIED),
    'Android, allowed but switched off': reported(DENIED, { granted: true, canAskAgain: true }),
};

export type PermissionState = keyof typeof permissionStates;
