/** A health store for the browser and for tests, over samples that are handed to it. */
import {
    HEALTH_KINDS,
    HealthError,
    type HealthKind,
    type HealthProblem,
    type HealthReader,
    type HealthSamples,
    type Span,
    type StepTotal,
} from '../../src/models/health';
import { dateOf } from '../../src/utils/dates';

export interface HealthScene extends Partial<HealthSamples> {
    /** Access was refused and, as on iOS, every read is simply empty. */
    denied?: boolean;
    /** The only kinds allowed, which the store reveals as Android does. */
    granted?: readonly HealthKind[];
    /** Makes every call fail. */
    problem?: HealthProblem;
}

/** The app never reads past now, so this also hides what has not ended yet. */
function isWithin(sample: Span | StepTotal, { start, end }: Span): boolean {
    if ('date' in sample) return sample.date >= dateOf(start) && sample.date <= dateOf(end - 1);
    return sample.end >= start && sample.end <= end;
}

export function createHealthStandIn(loadSamples: () => Promise<HealthScene>): HealthReader {
    async function open(): Promise<HealthScene> {
        const scene = await loadSamples();
        if (scene.problem) throw new HealthError(scene.problem);
        return scene.denied ? {} : scene;
    }

    return {
        storeName: 'Health',
        accessHint: 'In Health, choose Limberday and allow each kind of data.',
        requestAccess: async () => void (await open()),
        readableKinds: async () => (await open()).granted ?? HEALTH_KINDS,
        async read<Kind extends HealthKind>(kind: Kind, span: Span) {
            const samples: (Span | StepTotal)[] = (await open())[kind] ?? [];
            return samples.filter((sample) => isWithin(sample, span)) as HealthSamples[Kind];
        },
        openSettings: async () => {},
    };
}
