/** The fixed lists and wording that the app and the server must agree on. */

export const FEELS = ['loose', 'stiff', 'sore', 'pain'] as const;
export type Feel = (typeof FEELS)[number];

export const STAFF_ROLES = ['performance', 'medical', 'recovery'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/** Everything that can move the score away from its base. `limit` is the 0–100 clamp and `floor` keeps feel from going under 0. */
export const FACTOR_NAMES = [
    'sleep',
    'hrv',
    'restingHr',
    'load',
    'limit',
    'stiff',
    'sore',
    'floor',
    'painCap',
] as const;
export type FactorName = (typeof FACTOR_NAMES)[number];

/** A player's sport, which is also their Consensus cohort. */
export const SPORTS = [
    'football',
    'rugby',
    'basketball',
    'hockey',
    'tennis',
    'running',
    'cycling',
    'swimming',
    'rowing',
    'strength',
    'other',
] as const;
export type Sport = (typeof SPORTS)[number];

/** The kinds of upkeep that Consensus counts. */
export const INTERVENTIONS = ['mobility', 'stretching', 'foamRolling', 'easyWalk', 'heat'] as const;
export type Intervention = (typeof INTERVENTIONS)[number];

export const DISCLAIMER = 'Limberday is not a medical device. It never clears you to train or play.';
