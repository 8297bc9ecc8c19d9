/** Which factors moved the score since the day before, in words. */
import { FACTOR_NAMES, type FactorName } from '../../contract/vocabulary';
import { FACTOR_WORDS } from '../data/factors';
import { type Assessment, SIGNAL_NAMES } from '../models/assessment';
import type { Readiness } from '../models/readiness';
import { pointsOf } from './readiness';

/** Points also move when a reading is missing or the cap has less to take off, which is no change in the body. */
function caveatOn(name: FactorName, moved: number, { signals, marks }: Assessment, isToday: boolean): string {
    if (name === 'painCap') return moved > 0 && marks.some(({ feel }) => feel === 'pain') ? ' (still hurting)' : '';
    if (!SIGNAL_NAMES.some((signal) => signal === name && signals[signal].reading === undefined)) return '';
    return isToday ? ' (not in yet)' : ' (no reading)';
}

/** The moves have no signs, so that they are not taken for the day's own points, which are listed under them. */
export function changeSince(
    earlier: Readiness | undefined,
    day: Assessment,
    readiness: Readiness,
    isToday: boolean,
): string {
    const when = isToday ? 'yesterday' : 'the day before';
    if (!earlier) return `No score ${when} to compare with.`;

    const moves = FACTOR_NAMES.map((name) => ({ name, moved: pointsOf(readiness, name) - pointsOf(earlier, name) }));
    function sentence(verb: string, sign: 1 | -1): string[] {
        const parts = moves
            .filter(({ moved }) => sign * moved > 0)
            .sort((a, b) => sign * (b.moved - a.moved))
            .map(
                ({ name, moved }) =>
                    `${sign * moved}\u00a0on ${FACTOR_WORDS[name]}${caveatOn(name, moved, day, isToday)}`,
            );
        return parts.length === 0 ? [] : [`${verb} ${parts.join(', ')}.`];
    }
    const [gained, lost] = [sentence('Gained', 1), sentence('Lost', -1)];

    const change = readiness.score - earlier.score;
    const total = change === 0 ? `Same as ${when}.` : `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} on ${when}.`;
    return [total, ...(change < 0 ? [...lost, ...gained] : [...gained, ...lost])].join(' ');
}
