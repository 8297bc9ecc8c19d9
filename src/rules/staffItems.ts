/** What the staff need from the player today. Only exceptions open an item, so most days are covered. */
import { type RegionId, REGIONS } from '../../contract/regions';
import type { StaffRole } from '../../contract/vocabulary';
import { INTERVENTION_WORDS, type Upkeep, UPKEEP } from '../data/upkeep';
import { PAIN_ADVICE, warningBeforeUpkeep } from '../data/urgentSigns';
import type { Assessment } from '../models/assessment';
import type { LocalDate } from '../models/time';
import { daysBetween } from '../utils/dates';
import { countOf, durationOf } from '../utils/words';
import { loadDetail } from './breakdown';
import type { WatchedSpot } from './episodes';
import { isLoadSpike } from './load';
import { isShortSleep } from './signals';

const ROLES = { pain: 'medical', slow: 'medical', upkeep: 'medical', load: 'performance', sleep: 'recovery' } as const;

const STEPS = {
    pain: `Rest it, and mark it better once it has gone. ${PAIN_ADVICE}`,
    slow: 'Ease off whatever makes it worse, and keep marking it each day.',
    physio: 'Have a physio look at it, and tell them how long it has lasted.',
    again: 'It was slow to recover in the last 90 days. Tell a physio that it has come back.',
    load: 'Pick one session in the next few days to shorten or drop.',
    sleep: 'Keep caffeine to the start of your day, and wind down on time tonight.',
};

export interface StaffItem {
    id: string;
    role: StaffRole;
    kind: keyof typeof ROLES;
    region?: RegionId;
    text: string;
    /** To be read before the step. */
    warning?: string;
    /** The one thing to do next. */
    step: string;
    upkeep?: Upkeep;
    done: boolean;
}

type Need = Omit<StaffItem, 'id' | 'role' | 'done'>;

/** One kind a day, taken in turn, so that the player can tell which one helped. */
function upkeepOn(date: LocalDate, { region, since }: WatchedSpot): Upkeep | undefined {
    const choices = UPKEEP[REGIONS[region].part];
    return choices.at(daysBetween(since, date) % choices.length);
}

function needsOf(spot: WatchedSpot, date: LocalDate): Need[] {
    const { region, inPain, flagged, daysSore, showPhysio } = spot;
    const { name } = REGIONS[region];
    const needs: Need[] = [];
    if (inPain) {
        const text = `Your ${name} hurts${showPhysio && !flagged ? ', and is worth showing a physio' : ''}`;
        needs.push({ kind: 'pain', region, text, step: STEPS.pain });
    }
    if (flagged) {
        const state = showPhysio ? 'worth showing a physio' : 'slow to recover';
        const text = `Your ${name} is ${state}: ${countOf(daysSore, 'day')} sore`;
        needs.push({ kind: 'slow', region, text, step: showPhysio ? STEPS.physio : STEPS.slow });
    } else if (showPhysio && !inPain) {
        const text = `Your ${name} is sore again, and worth showing a physio`;
        needs.push({ kind: 'slow', region, text, step: STEPS.again });
    }
    const upkeep = flagged && !inPain && upkeepOn(date, spot);
    if (upkeep) {
        const text = `${upkeep.minutes} minutes of ${INTERVENTION_WORDS[upkeep.intervention]} for your ${name}`;
        const step = `${upkeep.how} Stop if it hurts.`;
        needs.push({ kind: 'upkeep', region, text, step, upkeep, warning: warningBeforeUpkeep(region) });
    }
    return needs;
}

/** A pain item is never done: it closes only with its pain. */
export function staffItemsOf(
    { date, load, signals: { sleep } }: Assessment,
    spots: readonly WatchedSpot[],
    doneIds: readonly string[],
): StaffItem[] {
    const needs = spots
        .flatMap((spot) => needsOf(spot, date))
        .sort((a, b) => Number(b.kind === 'pain') - Number(a.kind === 'pain'));
    if (isLoadSpike(load)) {
        needs.push({ kind: 'load', text: `Your last 7 days were ${loadDetail(load)}`, step: STEPS.load });
    }
    if (isShortSleep(sleep)) {
        const text = `You slept ${durationOf(sleep.reading)}, well short of your usual ${durationOf(sleep.usual)}`;
        needs.push({ kind: 'sleep', text, step: STEPS.sleep });
    }
    return needs.map((need) => {
        const id = [need.kind === 'pain' ? 'open' : date, need.kind, need.region].join('/');
        return { ...need, id, role: ROLES[need.kind], done: need.kind !== 'pain' && doneIds.includes(id) };
    });
}

/** Upkeep is named only in its room, where its warning comes first. */
function briefOf({ upkeep, text }: StaffItem): string {
    return upkeep ? `There are ${upkeep.minutes} minutes of upkeep to do.` : `${text}.`;
}

/** A role's open items in a line or two, if it has any. */
export function openSummary(items: readonly StaffItem[], role: StaffRole): string | undefined {
    const texts = items.filter((item) => item.role === role && !item.done).map(briefOf);
    if (texts.length === 0) return undefined;
    return texts.length > 2 ? `${texts[0]} And ${texts.length - 1} more.` : texts.join(' ');
}
