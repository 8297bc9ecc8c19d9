/** The HealthKit library for tests. It is typed from the library's declarations and keeps its awkward habits. */
import type * as HealthKit from '@kingstinct/react-native-healthkit';

import type { HealthKitLibrary } from '../../src/services/health/appleHealthService';

interface StoredRecord {
    type: HealthKit.ObjectTypeIdentifier;
    start: string;
    end?: string;
    /** A stage, an activity type, a day's steps, or a quantity in its first unit below. */
    value: number;
    id?: string;
    source?: string;
    zone?: string;
    seconds?: number;
}

interface Phone {
    records: StoredRecord[];
    hasStore: boolean;
    /** Types that this version of iOS does not have. */
    unknown: string[];
    asked: string[];
    refused: string[];
    locked: boolean;
    /** How many more queries find the store still shut although the phone is unlocked. */
    shutFor: number;
    liveProxies: number;
}

/** With no unit named, the last one stands for the player's preference. */
const UNITS: Record<string, Record<string, number>> = {
    HKQuantityTypeIdentifierRestingHeartRate: { 'count/min': 1, 'count/s': 1 / 60 },
    HKQuantityTypeIdentifierHeartRateVariabilitySDNN: { ms: 1, s: 1 / 1000 },
    HKQuantityTypeIdentifierHeartRateVariabilityRMSSD: { ms: 1, s: 1 / 1000 },
    HKQuantityTypeIdentifierStepCount: { count: 1 },
    HKQuantityTypeIdentifierWorkoutEffortScore: { appleEffortScore: 1 },
    HKQuantityTypeIdentifierEstimatedWorkoutEffortScore: { appleEffortScore: 1 },
};

function quantityOf({ type, value }: StoredRecord, named?: string): HealthKit.Quantity {
    const unit = named ?? Object.keys(UNITS[type] ?? {}).at(-1) ?? '';
    const scale = UNITS[type]?.[unit];
    if (!scale) throw new Error(`Unit ${unit} is incompatible with ${type}`);
    return { quantity: value * scale, unit };
}

function baseOf({ type, start, end = start, id = start, source = 'watch', zone }: StoredRecord): HealthKit.BaseSample {
    return {
        uuid: id,
        startDate: new Date(start),
        endDate: new Date(end),
        hasUndeterminedDuration: false,
        metadata: zone ? { HKTimeZone: zone } : {},
        sourceRevision: {
            source: { name: 'A name that can change', bundleIdentifier: source },
            operatingSystemVersion: '26',
        },
        sampleType: {
            identifier: type,
            allowsRecalibrationForEstimates: false,
            isMinimumDurationRestricted: false,
            isMaximumDurationRestricted: false,
        },
    };
}

export function createHealthKitDouble(setUp: Partial<Phone> = {}): { phone: Phone; library: HealthKitLibrary } {
    const lists = { records: [], unknown: [], asked: [], refused: [] };
    const phone: Phone = { ...lists, hasStore: true, locked: false, shutFor: 0, liveProxies: 0, ...setUp };

    function query(type: string, { filter, limit, ascending }: HealthKit.QueryOptionsWithSortOrder): StoredRecord[] {
        const failure = (code: number, text: string) =>
            new Error(`Error Domain=com.apple.healthkit Code=${code} "${text}"`);
        if (phone.unknown.includes(type)) throw new Error(`Failed to initialize unrecognized type ${type}`);
        if (!phone.asked.includes(type)) throw failure(5, 'Authorization not determined');
        if (phone.locked || phone.shutFor-- > 0) throw failure(6, 'Protected health data is inaccessible');
        if (phone.refused.includes(type)) return [];

        const { startDate = -Infinity, endDate = Infinity } = filter?.date ?? {};
        return phone.records
            .filter((record) => record.type === type)
            .filter(({ start, end = start }) => new Date(end) >= startDate && new Date(start) < endDate)
            .sort((a, b) => (Date.parse(a.start) - Date.parse(b.start)) * (ascending ? 1 : -1))
            .slice(0, limit > 0 ? limit : undefined);
    }

    function proxyOf(record: StoredRecord): HealthKit.WorkoutProxyTyped {
        const base = baseOf(record);
        const seconds = record.seconds ?? (base.endDate.getTime() - base.startDate.getTime()) / 1000;
        const workout = { ...base, workoutActivityType: record.value, duration: { quantity: seconds, unit: 's' } };
        const { proxy, revoke } = Proxy.revocable<Pick<HealthKit.WorkoutProxyTyped, 'toJSON' | 'dispose'>>(
            {
                toJSON: () => workout,
                dispose() {
                    phone.liveProxies--;
                    revoke();
                },
            },
            {},
        );
        phone.liveProxies++;
        return proxy as HealthKit.WorkoutProxyTyped;
    }

    const library: HealthKitLibrary = {
        isHealthDataAvailable: () => phone.hasStore,
        isObjectTypeAvailable: (type) => !phone.unknown.includes(type),
        isProtectedDataAvailableAsync: async () => !phone.locked,
        getRequestStatusForAuthorization: async ({ toRead = [] }) =>
            toRead.every((type) => phone.asked.includes(type)) ? 2 : 1,

        // True means only that the sheet was shown.
        async requestAuthorization({ toRead = [], toShare = [] }) {
            if (toShare.length > 0) throw new Error('The app must never ask to write.');
            phone.asked.push(...toRead);
            return true;
        },

        queryCategorySamples: async (type, options) =>
            query(type, options).map((record) => {
                const sample: HealthKit.CategorySample = { ...baseOf(record), categoryType: type, value: record.value };
                return sample as HealthKit.CategorySampleTyped<typeof type>;
            }),

        queryQuantitySamples: async (type, options) =>
            query(type, options).map((record) => {
                const quantity = quantityOf(record, options.unit);
                const sample: HealthKit.QuantitySample = { ...baseOf(record), ...quantity, quantityType: type };
                return sample as HealthKit.QuantitySampleTyped<typeof type>;
            }),

        // Each stored record stands for a day that HealthKit has totalled. A day with nothing in it has no sum.
        queryStatisticsCollectionForQuantity: async (type, _statistics, _anchor, _interval, options) =>
            query(type, { ...options, limit: 0, ascending: true }).map((record) => ({
                startDate: new Date(record.start),
                sumQuantity: record.value > 0 ? quantityOf(record, options?.unit) : undefined,
                sources: [],
            })),

        queryWorkoutSamples: async ({ filter, limit, ascending }) =>
            query('HKWorkoutTypeIdentifier', { filter: { date: filter?.date }, limit, ascending }).map(proxyOf),
    };
    return { phone, library };
}
