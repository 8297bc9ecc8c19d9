/** The Health Connect library for tests. It is typed from the library's declarations and keeps its awkward habits. */
import type * as HealthConnect from 'react-native-health-connect';

import type { SleepRecord } from '../../src/services/health/healthConnectRecords';
import type { HealthConnectLibrary } from '../../src/services/health/healthConnectService';
import { datesIn } from '../../src/rules/health/ranges';
import { dateOf } from '../../src/utils/dates';

type StoredRecord = HealthConnect.HealthConnectRecordResult | (SleepRecord & { recordType: 'SleepSession' });
type TimeFilter = HealthConnect.ReadRecordsOptions['timeRangeFilter'];

const HISTORY = 'ReadHealthDataHistory';
type Grant = HealthConnect.RecordType | typeof HISTORY;

interface Phone {
    status: number;
    records: StoredRecord[];
    /** The store's own totals, by local date. */
    dailySteps: Record<string, number>;
    /** What the player would turn down if asked. */
    refuses: Grant[];
    granted: Grant[];
    /** Without the history grant, nothing older is returned. Epoch milliseconds. */
    visibleFrom: number;
    /** Rejects a read that starts before `visibleFrom`, as Google's guide says, instead of trimming it. */
    refusesOlder?: boolean;
    pageSize: number;
    lastPageToken?: string;
    /** How many more calls each type is allowed. */
    quota: Partial<Record<Grant, number>>;
    prompts: Grant[][];
    reads: Grant[];
    settingsOpened: number;
}

const failure = (code: string, message: string) => Object.assign(new Error(message), { code });
const timeOf = (record: StoredRecord) => Date.parse('time' in record ? record.time : record.startTime);

export function createHealthConnectDouble(setUp: Partial<Phone> = {}): { phone: Phone; library: HealthConnectLibrary } {
    const empty = { records: [], dailySteps: {}, refuses: [], granted: [], quota: {}, prompts: [], reads: [] };
    const phone: Phone = { ...empty, status: 3, visibleFrom: 0, pageSize: 1000, settingsOpened: 0, ...setUp };
    let initialised = false;

    function requireClient(): void {
        if (!initialised) throw failure('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
    }

    async function getGrantedPermissions(): Promise<HealthConnect.Permission[]> {
        requireClient();
        return phone.granted
            .filter((type) => type !== HISTORY)
            .map((recordType) => ({ accessType: 'read', recordType }));
    }

    function beginRead(type: HealthConnect.RecordType, filter: TimeFilter) {
        requireClient();
        phone.reads.push(type);
        const start = 'startTime' in filter ? Date.parse(filter.startTime) : -Infinity;
        const end = 'endTime' in filter ? Date.parse(filter.endTime) : Infinity;
        if (!(start < end)) throw failure('ARGUMENT_VALIDATION_ERROR', 'end time needs be after start time');
        if (!phone.granted.includes(type)) throw failure('PERMISSION_ERROR', `Caller lacks permission for ${type}`);
        if (phone.refusesOlder && start < phone.visibleFrom && !phone.granted.includes(HISTORY)) {
            throw failure('PERMISSION_ERROR', 'Caller lacks permission for history');
        }
        const callsLeft = phone.quota[type] ?? Infinity;
        if (callsLeft <= 0) throw failure('SERVICE_UNAVAILABLE', 'API call quota exceeded');
        phone.quota[type] = callsLeft - 1;
        return { start, end };
    }

    const library: HealthConnectLibrary = {
        getSdkStatus: async () => phone.status,
        getGrantedPermissions,

        async initialize() {
            if (phone.status !== 3) throw failure('SERVICE_UNAVAILABLE', 'Service not available');
            initialised = true;
            return true;
        },

        openHealthConnectSettings() {
            if (phone.status !== 3) throw new Error('No activity found: the app has crashed.');
            phone.settingsOpened++;
        },

        async requestPermission(permissions) {
            requireClient();
            if (permissions.some(({ accessType }) => accessType !== 'read')) throw new Error('The app only reads.');
            const types = permissions.map(({ recordType }) => recordType as Grant);
            phone.prompts.push(types);
            phone.granted.push(...types.filter((type) => !phone.refuses.includes(type)));
            return getGrantedPermissions();
        },

        async readRecords(type, { timeRangeFilter, pageToken = '0' }) {
            const { start, end } = beginRead(type, timeRangeFilter);
            const from = phone.granted.includes(HISTORY) ? start : Math.max(start, phone.visibleFrom);
            const matches: object[] = phone.records
                .filter((record) => record.recordType === type && timeOf(record) >= from && timeOf(record) < end)
                .sort((a, b) => timeOf(a) - timeOf(b));
            const next = Number(pageToken) + phone.pageSize;
            return {
                records: matches.slice(Number(pageToken), next) as HealthConnect.RecordResult<typeof type>[],
                pageToken: next < matches.length ? String(next) : phone.lastPageToken,
            };
        },

        async aggregateGroupByPeriod({ recordType, timeRangeFilter }) {
            const { start, end } = beginRead(recordType, timeRangeFilter);
            return datesIn({ first: dateOf(start), last: dateOf(end - 1) }).map((date) => {
                const result: object = {
                    COUNT_TOTAL: phone.dailySteps[date] ?? 0,
                    dataOrigins: date in phone.dailySteps ? ['watch'] : [],
                } satisfies HealthConnect.AggregateResult<'Steps'>;
                const times = { startTime: `${date}T00:00`, endTime: `${date}T23:59:59` };
                return { ...times, result: result as HealthConnect.AggregateResult<typeof recordType> };
            });
        },
    };
    return { phone, library };
}
