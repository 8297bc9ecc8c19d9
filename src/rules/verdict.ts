/** The score in words: its headline, its one sentence of why, and where feel and data disagree. */
import { REGIONS } from '../../contract/regions';
import type { Feel } from '../../contract/vocabulary';
import { FACTOR_WORDS } from '../data/factors';
import { type Assessment, SIGNAL_NAMES } from '../models/assessment';
import type { BodyMark } from '../models/body';
import type { Readiness } from '../models/readiness';
import { capitalise, listOf } from '../utils/words';
import { BASE_SCORE, PAIN_CAP, pointsOf } from './readiness';
import { isScored, isShortSleep, READINGS_FOR_USUAL } from './signals';

const USUAL_FROM = 45;
const GOOD_DATA_SCORE = 70;

export function regionsFeeling(marks: readonly BodyMark[], feel: Feel): string[] {
    return marks.filter((mark) => mark.feel === feel).map(({ region }) => REGIONS[region].name);
}

/** An ordinary day scores 50 to 55, and must not look like a fail. */
export function scoreTone(readiness: Readiness | undefined): 'accent' | 'amber' {
    return readiness && readiness.score < USUAL_FROM ? 'amber' : 'accent';
}

export function headlineOf({ signals }: Assessment, readiness: Readiness): string {
    if (pointsOf(readiness, 'painCap') < 0) return 'Held down by pain';
    if (!Object.values(signals).some(isScored)) return 'Early estimate';
    if (readiness.score >= 65) return 'Above your usual';
    if (readiness.score >= USUAL_FROM) return 'Usual for you';
    return readiness.score >= 30 ? 'Below your usual' : 'Well below your usual';
}

/** A usual leaves today out, so a night just logged would otherwise seem not to have counted. */
export function learningText(known: number, hasLastNight: boolean): string {
    const count = `Learning your usual: ${known} of ${READINGS_FOR_USUAL} nights.`;
    return hasLastNight ? `${count} Last night counts from tomorrow.` : count;
}

function thinDataReason({ signals }: Assessment): string | undefined {
    const all = Object.values(signals);
    if (all.some(isScored)) return undefined;
    const read = all.filter(({ reading }) => reading !== undefined);
    if (read.length === 0) return 'Last night is not in yet.';
    return learningText(Math.max(...read.map(({ known }) => known)), true);
}

function dataReason(readiness: Readiness): string | undefined {
    function clause(sign: 1 | -1, one: string, several: string): string[] {
        const names = [...SIGNAL_NAMES, 'load' as const]
            .filter((name) => sign * pointsOf(readiness, name) > 0)
            .sort((a, b) => sign * (pointsOf(readiness, b) - pointsOf(readiness, a)))
            .slice(0, 2)
            .map((name) => FACTOR_WORDS[name]);
        return names.length === 0 ? [] : [`${listOf(names)} ${names.length === 1 ? one : several}`];
    }
    const up = clause(1, 'pushes it up', 'push it up');
    const down = clause(-1, 'pulls it down', 'pull it down');
    const clauses = readiness.dataScore < BASE_SCORE ? [...down, ...up] : [...up, ...down];
    return clauses.length === 0 ? undefined : `${capitalise(clauses.join('; '))}.`;
}

function painReason(marks: readonly BodyMark[], readiness: Readiness): string | undefined {
    const hurting = regionsFeeling(marks, 'pain');
    if (hurting.length === 0) return undefined;
    const place = hurting.length === 1 ? `your ${hurting[0]}` : `${hurting.length} spots`;
    const capped = pointsOf(readiness, 'painCap') < 0;
    return capped ? `Pain in ${place} caps it at ${PAIN_CAP}.` : `You also have pain in ${place}.`;
}

function feelReason(marks: readonly BodyMark[], readiness: Readiness): string | undefined {
    if (pointsOf(readiness, 'painCap') < 0) return undefined;
    const off = readiness.dataScore - readiness.score;
    const [only, ...others] = marks.filter(({ feel }) => feel === 'stiff' || feel === 'sore');
    if (!only || off === 0) return undefined;
    return `${others.length === 0 ? `A ${only.feel} ${REGIONS[only.region].name}` : 'How you feel'} takes ${off} off.`;
}

export function reasonOf(assessment: Assessment, readiness: Readiness): string {
    const data = [thinDataReason(assessment), dataReason(readiness)].filter(Boolean).join(' ');
    const felt = [feelReason, painReason].flatMap((reason) => reason(assessment.marks, readiness) ?? []);
    return [data || 'Your readings match your usual.', ...felt].join(' ');
}

export function disagreementOf({ readiness, marks, signals }: Assessment): string | undefined {
    if (readiness && readiness.dataScore >= GOOD_DATA_SCORE) {
        const [hurting] = regionsFeeling(marks, 'pain');
        const [sore] = regionsFeeling(marks, 'sore');
        if (hurting) return `Data is good, but your ${hurting} hurts.`;
        if (sore) return `Data is good, but your ${sore} is sore.`;
    }
    if (isShortSleep(signals.sleep) && marks.every(({ feel }) => feel === 'loose')) {
        return 'Short sleep, but nothing marked stiff or sore.';
    }
    return undefined;
}
