/** Reads several kinds side by side, so that one that fails costs only itself. */
import type { HealthKind, HealthReader, HealthSamples, SleepSample } from '../../models/health';
import type { DayRange } from '../../models/healthLog';
import { spanToRead } from '../../rules/health/ranges';

interface Request {
    kind: HealthKind;
    range: DayRange;
}

type Result = Request & ({ samples: Partial<HealthSamples> } | { error: unknown });

export function readBatch(
    reader: HealthReader,
    requests: readonly Request[],
    readable: readonly HealthKind[],
    now: number,
): Promise<Result[]> {
    const sleepReads = new Map<string, Promise<SleepSample[]>>();

    async function read<Kind extends HealthKind>(kind: Kind, range: DayRange) {
        const span = spanToRead(kind, range, now);
        return span && readable.includes(kind) ? reader.read(kind, span) : [];
    }

    function readSleepOnce(range: DayRange): Promise<SleepSample[]> {
        const key = range.first + range.last;
        const reading = sleepReads.get(key) ?? read('sleep', range);
        sleepReads.set(key, reading);
        return reading;
    }

    async function samplesFor({ kind, range }: Request): Promise<Partial<HealthSamples>> {
        if (kind === 'sleep') return { sleep: await readSleepOnce(range) };
        if (kind !== 'hrv') return { [kind]: await read(kind, range) };
        // HRV is picked by when the player slept, so it fails with sleep rather than give a different figure.
        const hrv = await read('hrv', range);
        return { hrv, sleep: hrv.length > 0 ? await readSleepOnce(range) : [] };
    }

    return Promise.all(
        requests.map((request) =>
            samplesFor(request).then(
                (samples) => ({ ...request, samples }),
                (error: unknown) => ({ ...request, error }),
            ),
        ),
    );
}
