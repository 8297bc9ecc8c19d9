/** Reads Android's Health Connect. */
import type * as HealthConnect from 'react-native-health-connect';

import {
    HEALTH_KINDS,
    HealthError,
    type HealthKind,
    type HealthReader,
    type KindReaders,
    type Span,
} from '../../models/health';
import { dateOf, instantOf, shiftDate } from '../../utils/dates';
import { hrvOf, restingHrOf, sleepOf, workoutOf } from './healthConnectRecords';

export type HealthConnectLibrary = Pick<
    typeof HealthConnect,
    | 'aggregateGroupByPeriod'
    | 'getGrantedPermissions'
    | 'getSdkStatus'
    | 'initialize'
    | 'openHealthConnectSettings'
    | 'readRecords'
    | 'requestPermission'
>;

const TYPES = {
    sleep: 'SleepSession',
    restingHr: 'RestingHeartRate',
    hrv: 'HeartRateVariabilityRmssd',
    steps: 'Steps',
    workouts: 'ExerciseSession',
} as const;

type Availability = typeof HealthConnect.SdkAvailabilityStatus;
const AVAILABLE: Availability['SDK_AVAILABLE'] = 3;
/** Also what a phone says when it could run Health Connect but has not installed it. */
const NEEDS_UPDATE: Availability['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED'] = 2;

const PLAY_STORE_PAGE = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** Even without the history permission, a grant reaches back 30 days, the oldest only in part. */
const SURE_DAYS = 29;

const filterOf = ({ start, end }: Span) =>
    ({ operator: 'between', startTime: new Date(start).toISOString(), endTime: new Date(end).toISOString() }) as const;

/** A rate limit has no code of its own, and the code that it borrows differs between Android versions. */
function explain(cause: unknown): never {
    throw /quota|rate.?limit/i.test(String(cause)) ? new HealthError('rateLimited', { cause }) : cause;
}

/** Unlike a busy store, a refusal would be the same at every later read. */
function isRefusal(cause: unknown): boolean {
    const code = cause instanceof Error && 'code' in cause && cause.code;
    return code === 'PERMISSION_ERROR' || code === 'ARGUMENT_VALIDATION_ERROR';
}

export function createHealthConnectReader(
    library: HealthConnectLibrary,
    openUrl: (url: string) => Promise<void>,
    now: () => number,
): HealthReader {
    async function openStore(): Promise<void> {
        const status = await library.getSdkStatus();
        if (status !== AVAILABLE) throw new HealthError(status === NEEDS_UPDATE ? 'outdated' : 'missing');
        await library.initialize();
    }

    async function everyPage<Type extends HealthConnect.RecordType>(type: Type, span: Span) {
        const records: HealthConnect.RecordResult<Type>[] = [];
        const timeRangeFilter = filterOf(span);
        let pageToken: string | undefined;
        do {
            const page = await library.readRecords(
                type,
                pageToken ? { timeRangeFilter, pageToken } : { timeRangeFilter },
            );
            records.push(...page.records);
            pageToken = page.pageToken;
        } while (pageToken);
        return records;
    }

    const readers: KindReaders = {
        sleep: async (span) => (await everyPage(TYPES.sleep, span)).flatMap(sleepOf),
        restingHr: async (span) => (await everyPage(TYPES.restingHr, span)).map(restingHrOf),
        hrv: async (span) => (await everyPage(TYPES.hrv, span)).map(hrvOf),
        workouts: async (span) => (await everyPage(TYPES.workouts, span)).map(workoutOf),

        async steps(span) {
            const days = await library.aggregateGroupByPeriod({
                recordType: TYPES.steps,
                timeRangeFilter: filterOf(span),
                timeRangeSlicer: { period: 'DAYS', length: 1 },
            });
            // A day with no data comes back as zero from nobody. Its start is local time, with no zone.
            return days
                .filter(({ result }) => result.COUNT_TOTAL > 0 || result.dataOrigins.length > 0)
                .map(({ startTime, result }) => ({ date: startTime.slice(0, 10), steps: result.COUNT_TOTAL }));
        },
    };

    /** Without the history permission, a span that reaches too far back may be refused whole rather than trimmed. */
    async function readAllowed<Kind extends HealthKind>(kind: Kind, span: Span) {
        try {
            return await readers[kind](span);
        } catch (cause) {
            const start = instantOf(shiftDate(dateOf(now()), -SURE_DAYS)).getTime();
            if (!isRefusal(cause) || span.start >= start) throw cause;
            return start < span.end ? readers[kind]({ ...span, start }) : [];
        }
    }

    return {
        storeName: 'Health Connect',
        accessHint: 'In Health Connect, tap App permissions, then Limberday, and allow each kind of data.',
        sureDays: SURE_DAYS,

        async requestAccess() {
            await openStore();
            const granted = await library.requestPermission(
                Object.values(TYPES).map((recordType) => ({ accessType: 'read', recordType })),
            );
            if (granted.length === 0) return;
            // Asked apart, because not every phone has it. The answer is never reported.
            await library
                .requestPermission([{ accessType: 'read', recordType: 'ReadHealthDataHistory' }])
                .catch(() => []);
        },

        async readableKinds() {
            await openStore();
            const granted = await library.getGrantedPermissions().catch(explain);
            return HEALTH_KINDS.filter((kind) =>
                granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === TYPES[kind]),
            );
        },

        read: (kind, span) => readAllowed(kind, span).catch(explain),

        async openSettings() {
            // Opening settings that are not there crashes the app.
            if ((await library.getSdkStatus()) === AVAILABLE) library.openHealthConnectSettings();
            else await openUrl(PLAY_STORE_PAGE);
        },
    };
}
