/** What the staff need from the player today. Only exceptions open an item, so most days are covered. */
import { type BodyPart, type RegionId, REGIONS } from '../../contract/regions';
import type { StaffRole } from '../../contract/vocabulary';
import type { Assessment } from '../models/assessment';
import { countOf, durationOf } from '../utils/words';
import { loadDetail } from './breakdown';
import type { WatchedSpot } from './episodes';
import { isLoadSpike } from './load';
import { isShortSleep } from './signals';

const NO_UPKEEP: BodyPart[] = ['head', 'chest', 'abdomen'];

const ROLES = { pain: 'medical', slow: 'medical', upkeep: 'medical', load: 'performance', sleep: 'recovery' } as const;

export interface StaffItem {
    id: string;
    role: StaffRole;
    kind: keyof typeof ROLES;
    region?: RegionId;
    text: string;
    done: boolean;
}

type Need = Pick<StaffItem, 'kind' | 'region' | 'text'>;

function needsOf({ region, inPain, flagged, daysSore }: WatchedSpot): Need[] {
    const { name, part } = REGIONS[region];
    const needs: Need[] = [];
    if (inPain) needs.push({ kind: 'pain', region, text: `Pain in your ${name} is still open` });
    if (flagged) {
        needs.push({ kind: 'slow', region, text: `Your ${name} is slow to recover: ${countOf(daysSore, 'day')} sore` });
    }
    if (flagged && !inPain && !NO_UPKEEP.includes(part)) {
        needs.push({ kind: 'upkeep', region, text: `A few minutes of upkeep for your ${name}` });
    }
    return needs;
}

/** A pain item is never done: it closes only with its pain. */
export function staffItemsOf(
    { date, load, signals: { sleep } }: Assessment,
    spots: readonly WatchedSpot[],
    doneIds: readonly string[],
): StaffItem[] {
    const needs = spots.flatMap(needsOf).sort((a, b) => Number(b.kind === 'pain') - Number(a.kind === 'pain'));
    if (isLoadSpike(load)) needs.push({ kind: 'load', text: `Your last 7 days were ${loadDetail(load)}` });
    if (isShortSleep(sleep)) {
        const text = `You slept ${durationOf(sleep.reading)}, well short of your usual ${durationOf(sleep.usual)}`;
        needs.push({ kind: 'sleep', text });
    }
    return needs.map((need) => {
        const id = [need.kind === 'pain' ? 'open' : date, need.kind, need.region].join('/');
        return { ...need, id, role: ROLES[need.kind], done: need.kind !== 'pain' && doneIds.includes(id) };
    });
}
