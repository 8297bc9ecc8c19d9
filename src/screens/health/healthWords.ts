/** What the app says about each kind of health data, and about each way that reading it can go. */
import type { HealthKind, HealthReader, HealthReport, HealthStatus } from '../../models/health';
import type { IconName } from '../../models/icon';
import { listOf } from '../../utils/words';

export const KIND_WORDS: Record<HealthKind, { name: string; icon: IconName; use: string }> = {
    sleep: { name: 'sleep', icon: 'weather-night', use: 'For your score and your wind-down time' },
    restingHr: { name: 'resting heart rate', icon: 'heart-outline', use: 'A rise can mean you are still recovering' },
    hrv: { name: 'heart rate variability', icon: 'pulse', use: 'Overnight HRV, against your own usual' },
    steps: { name: 'steps', icon: 'shoe-print', use: 'Shown beside your score, never scored' },
    workouts: { name: 'workouts', icon: 'run', use: 'For training load and recovering muscles' },
};

export interface Remedy {
    label: string;
    does: 'connect' | 'refresh' | 'openSettings';
}

interface Standing {
    title: string;
    /** What to do, short enough for Home. */
    brief: string;
    /** The longer version, where there is more to say. */
    full?: string;
    /** The likeliest first. */
    remedies: Remedy[];
}

/** Apple never reveals a refusal, so the app says only what it knows. */
const NOTHING_FOUND = 'No health data found';

export function standingOf(health: HealthReport & Pick<HealthReader, 'storeName' | 'accessHint'>): Standing {
    const { storeName, accessHint, refused, saveError = '' } = health;
    const connect: Remedy = { label: 'Connect', does: 'connect' };
    const checkAgain: Remedy = { label: 'Check again', does: 'connect' };
    const tryAgain: Remedy = { label: 'Try again', does: 'refresh' };
    const open: Remedy = { label: `Open ${storeName}`, does: 'openSettings' };
    const notAllowed = `Not allowed: ${listOf(refused.map((kind) => KIND_WORDS[kind].name))}.`;

    const standings: Record<HealthStatus, Standing> = {
        unknown: { title: `Checking ${storeName}`, brief: 'This takes a moment.', remedies: [checkAgain] },
        ok: {
            title: `Connected to ${storeName}`,
            brief: 'New data is read each time you open Limberday.',
            remedies: [checkAgain, open],
        },
        notConnected: {
            title: NOTHING_FOUND,
            brief: 'Connect, or log by hand.',
            full: `${storeName} is not connected, so your score uses only what you log by hand.`,
            remedies: [connect],
        },
        empty: {
            title: NOTHING_FOUND,
            brief: 'Check access, or log by hand.',
            full: `Either access is off or nothing recent is there. ${accessHint} Check that your wearable’s app shares with ${storeName} too.`,
            remedies: [open, checkAgain],
        },
        refused: {
            title: NOTHING_FOUND,
            brief: 'Allow access, or log by hand.',
            full: `Limberday has no access. If Connect no longer asks, set it yourself. ${accessHint}`,
            remedies: [connect, open],
        },
        partial: {
            title: 'Some health data is off',
            brief: notAllowed,
            full: `${notAllowed} ${accessHint}`,
            remedies: [{ ...connect, label: 'Allow the rest' }, open],
        },
        locked: {
            title: `${storeName} was locked`,
            brief: 'Unlock your phone, then try again.',
            remedies: [tryAgain],
        },
        rateLimited: {
            title: `${storeName} is busy`,
            brief: 'Try again in a few minutes.',
            full: 'It limits how often apps may read. What was read is kept, and the rest follows. Try again in a few minutes, or tomorrow.',
            remedies: [tryAgain],
        },
        outdated: {
            title: `Install or update ${storeName}`,
            brief: 'Get it from the Play Store, then connect.',
            remedies: [{ ...open, label: 'Open the Play Store' }, connect],
        },
        missing: {
            title: `${storeName} is not available`,
            brief: 'Log by hand instead.',
            full: 'It does not run on this device or in a work profile. Log your nights and workouts by hand to get a score.',
            remedies: [checkAgain],
        },
        failed: {
            title: `Could not read ${storeName}`,
            brief: 'Nothing is lost. Try again.',
            remedies: [tryAgain, open],
        },
        notSaved: { title: 'New health data is waiting', brief: saveError, remedies: [tryAgain] },
    };
    return standings[health.status];
}
