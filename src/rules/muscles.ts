/** Which regions are still recovering from a hard session, and how each region is drawn. */
import { REGION_IDS, type RegionId, regionOf } from '../../contract/regions';
import { SESSION_TYPES } from '../data/sessionTypes';
import type { BodyMark } from '../models/body';
import type { Session } from '../models/session';
import type { LocalDate } from '../models/time';
import { HOUR_MS } from '../utils/dates';
import { isFromToday, lingers } from './marks';

export const HARD_RPE = 7;
const RECOVERY_MS = 48 * HOUR_MS;

export interface RegionState {
    status: 'ready' | 'recovering' | 'pain';
    hatched: boolean;
    outlined: boolean;
}
export type BodyState = Record<RegionId, RegionState>;

/** Each region that is recovering at `now`, with the instant at which its 48 hours end. */
export function recoveringUntil(sessions: readonly Session[], now: number): Map<RegionId, number> {
    const until = new Map<RegionId, number>();
    for (const { rpe, endedAt, type } of sessions) {
        const end = endedAt + RECOVERY_MS;
        if (rpe < HARD_RPE || end <= now) continue;
        for (const part of SESSION_TYPES[type].loads) {
            for (const region of [regionOf(part, 'left'), regionOf(part, 'right')]) {
                until.set(region, Math.max(end, until.get(region) ?? end));
            }
        }
    }
    return until;
}

/** `marks` are the open ones. */
export function bodyStateOf(marks: readonly BodyMark[], recovering: readonly RegionId[], today: LocalDate): BodyState {
    function stateOf(region: RegionId): RegionState {
        const own = marks.filter((mark) => mark.region === region);
        const unhurt = recovering.includes(region) ? 'recovering' : 'ready';
        return {
            status: own.some(({ feel }) => feel === 'pain') ? 'pain' : unhurt,
            hatched: own.some(lingers),
            outlined: own.some((mark) => isFromToday(mark, today)),
        };
    }
    return Object.fromEntries(REGION_IDS.map((region) => [region, stateOf(region)])) as BodyState;
}
