/** Reads Apple Health. */
import type * as HealthKit from '@kingstinct/react-native-healthkit';

import {
    HEALTH_KINDS,
    HealthError,
    type HealthKind,
    type HealthReader,
    type KindReaders,
    type Span,
} from '../../models/health';
import { effortDuring } from '../../rules/health/workouts';
import { dateOf } from '../../utils/dates';
import { quantityOf, sleepOf, workoutOf } from './appleHealthRecords';

export type HealthKitLibrary = Pick<
    typeof HealthKit,
    | 'getRequestStatusForAuthorization'
    | 'isHealthDataAvailable'
    | 'isObjectTypeAvailable'
    | 'isProtectedDataAvailableAsync'
    | 'queryCategorySamples'
    | 'queryQuantitySamples'
    | 'queryStatisticsCollectionForQuantity'
    | 'queryWorkoutSamples'
    | 'requestAuthorization'
>;

const TYPES = {
    sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
    restingHr: 'HKQuantityTypeIdentifierRestingHeartRate',
    hrv: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
    steps: 'HKQuantityTypeIdentifierStepCount',
    workouts: 'HKWorkoutTypeIdentifier',
    // Only newer versions of iOS have these.
    rmssd: 'HKQuantityTypeIdentifierHeartRateVariabilityRMSSD',
    ratedEffort: 'HKQuantityTypeIdentifierWorkoutEffortScore',
    estimatedEffort: 'HKQuantityTypeIdentifierEstimatedWorkoutEffortScore',
} as const;

const ALREADY_ASKED: HealthKit.AuthorizationRequestStatus.unnecessary = 2;

/** The store stays shut for a moment after the phone is unlocked, which is just when the app is opened. */
const REOPENING_MS = 1000;

/** HKErrorDatabaseInaccessible. The library passes the code on only inside the message. */
const isShut = (error: unknown) => /\bCode=6\b/.test(String(error));

const filterOf = ({ start, end }: Span) => ({ date: { startDate: new Date(start), endDate: new Date(end) } });

/** A limit of zero means no limit. */
const everythingIn = (span: Span) => ({ filter: filterOf(span), limit: 0, ascending: true });

export function createAppleHealthReader(kit: HealthKitLibrary, openUrl: (url: string) => Promise<void>): HealthReader {
    function requireStore(): void {
        if (!kit.isHealthDataAvailable()) throw new HealthError('missing');
    }

    /** A type that was never asked for cannot be queried, and an iOS update can bring a new one. */
    async function wasAsked(type: HealthKit.ObjectTypeIdentifier): Promise<boolean> {
        if (!kit.isObjectTypeAvailable(type)) return false;
        return (await kit.getRequestStatusForAuthorization({ toRead: [type] })) === ALREADY_ASKED;
    }

    /** The unit is always named, because the default is whichever the player prefers. */
    async function quantities<Type extends HealthKit.QuantityTypeIdentifier>(
        type: Type,
        unit: HealthKit.UnitForIdentifier<Type>,
        span: Span,
    ) {
        if (!(await wasAsked(type))) return [];
        return (await kit.queryQuantitySamples(type, { ...everythingIn(span), unit })).map(quantityOf);
    }

    const readers: KindReaders = {
        sleep: async (span) => (await kit.queryCategorySamples(TYPES.sleep, everythingIn(span))).flatMap(sleepOf),

        restingHr: (span) => quantities(TYPES.restingHr, 'count/min', span),

        hrv: async (span) => [
            ...(await quantities(TYPES.hrv, 'ms', span)).map((sample) => ({ ...sample, metric: 'sdnn' as const })),
            ...(await quantities(TYPES.rmssd, 'ms', span)).map((sample) => ({ ...sample, metric: 'rmssd' as const })),
        ],

        async steps(span) {
            const days = await kit.queryStatisticsCollectionForQuantity(
                TYPES.steps,
                ['cumulativeSum'],
                new Date(span.start),
                { day: 1 },
                { filter: filterOf(span), unit: 'count' },
            );
            return days.flatMap(({ startDate, sumQuantity }) =>
                startDate && sumQuantity ? [{ date: dateOf(startDate), steps: sumQuantity.quantity }] : [],
            );
        },

        async workouts(span) {
            const rated = await quantities(TYPES.ratedEffort, 'appleEffortScore', span);
            const estimated = await quantities(TYPES.estimatedEffort, 'appleEffortScore', span);
            return (await kit.queryWorkoutSamples(everythingIn(span))).map((proxy) => {
                const workout = workoutOf(proxy.toJSON());
                proxy.dispose();
                return { ...workout, rpe: effortDuring(workout, rated) ?? effortDuring(workout, estimated) };
            });
        },
    };

    return {
        storeName: 'Apple Health',
        accessHint: 'In Health, tap your picture, then Apps, then Limberday, and turn on each kind of data.',

        async requestAccess() {
            requireStore();
            const toRead = Object.values(TYPES).filter((type) => kit.isObjectTypeAvailable(type));
            await kit.requestAuthorization({ toRead });
        },

        async readableKinds() {
            requireStore();
            if (!(await kit.isProtectedDataAvailableAsync())) throw new HealthError('locked');
            const asked = await Promise.all(HEALTH_KINDS.map((kind) => wasAsked(TYPES[kind])));
            return HEALTH_KINDS.filter((_, index) => asked[index]);
        },

        read: <Kind extends HealthKind>(kind: Kind, span: Span) =>
            readers[kind](span)
                .catch(async (error: unknown) => {
                    if (!isShut(error)) throw error;
                    await new Promise((resolve) => setTimeout(resolve, REOPENING_MS));
                    return readers[kind](span);
                })
                .catch((cause: unknown) => {
                    throw isShut(cause) ? new HealthError('locked', { cause }) : cause;
                }),

        openSettings: () => openUrl('x-apple-health://'),
    };
}
