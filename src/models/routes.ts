/** The app's screens and what each is opened with. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RegionId } from '../../contract/regions';
import type { Session } from './session';
import type { LocalDate } from './time';

export type TabRoutes = {
    Home: undefined;
    Staff: undefined;
    Training: undefined;
    Team: { tab: 'Matchday' | 'Bookings' | 'Messages' } | undefined;
    More: undefined;
};

export type RootRoutes = {
    StartFailed: undefined;
    SignIn: undefined;
    ResetPassword: { email: string };
    Deleting: undefined;
    HealthPermission: undefined;
    ClubSetup: undefined;

    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Health: undefined;
    ChangePassword: undefined;
    /** Opens on the side that shows `region`, and with its sheet up if it is `picked`. */
    BodyMap: { region?: RegionId; picked?: boolean } | undefined;
    /** `note` is one that was typed on the way here, or empty if the pain's own was cleared. */
    Pain: { region: RegionId; note?: string } | undefined;
    LogNight: { date: LocalDate };
    Session: { session: Session } | undefined;

    ClubCode: undefined;
    ClubSharing: undefined;
    Club: undefined;
    Review: undefined;

    Performance: undefined;
    Medical: undefined;
    Recovery: undefined;
    Consensus: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
