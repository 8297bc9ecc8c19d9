/** The few facts that a player can send with a question. Each is shown exactly as it is sent, and none holds a note. */
import type { StaffRole } from '../../contract/vocabulary';
import { FACTOR_WORDS } from '../data/factors';
import { regionTitle } from '../data/regions';
import { type Assessment, SIGNAL_NAMES, type SignalName } from '../models/assessment';
import type { BodyMark } from '../models/body';
import { capitalise, countOf } from '../utils/words';
import { loadDetail, readingText } from './breakdown';
import type { WatchedSpot } from './episodes';
import { lingers } from './marks';

const MOST_FACTS = 6;

/** `key` stays the same when the figure in `text` changes. */
interface Fact {
    key: string;
    text: string;
}

function signalFact(name: SignalName, { signals }: Assessment): Fact[] {
    const { reading, usual } = signals[name];
    if (reading === undefined) return [];
    const against = usual === undefined ? '' : `, usual ${readingText(name, usual)}`;
    return [{ key: name, text: `${capitalise(FACTOR_WORDS[name])}: ${readingText(name, reading)}${against}` }];
}

function markFact(mark: BodyMark, spots: readonly WatchedSpot[]): Fact {
    const { region, feel, painType, severity } = mark;
    const spot = lingers(mark) && spots.find((each) => each.region === region);
    const details = [
        feel,
        painType,
        severity && `${severity} of 10`,
        spot && `for ${countOf(spot.inPain ? spot.daysOpen : spot.daysSore, 'day')}`,
    ];
    return { key: `${region} ${feel}`, text: `${regionTitle(region)}: ${details.filter(Boolean).join(', ')}` };
}

export function factsFor(role: StaffRole, assessment: Assessment, spots: readonly WatchedSpot[]): Fact[] {
    const { readiness, load, marks } = assessment;
    const score = readiness ? [{ key: 'score', text: `Readiness today: ${readiness.score} of 100` }] : [];
    const week = load.lacks ? [] : [{ key: 'load', text: `Load in the last 7 days: ${loadDetail(load)}` }];
    const concern = (mark: BodyMark) => Number(lingers(mark)) + (mark.severity ?? 0);
    const body = marks
        .filter(({ feel }) => feel !== 'loose')
        .sort((a, b) => concern(b) - concern(a))
        .map((mark) => markFact(mark, spots));

    const byRole = {
        performance: [...score, ...week, ...signalFact('sleep', assessment), ...body],
        medical: [...body, ...score, ...week],
        recovery: [...SIGNAL_NAMES.flatMap((name) => signalFact(name, assessment)), ...score],
    };
    return byRole[role].slice(0, MOST_FACTS);
}
