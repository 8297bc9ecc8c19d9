/** A mark in words. */
import type { BodyMark } from '../../models/body';
import type { LocalDate } from '../../models/time';
import { daysBetween } from '../../utils/dates';
import { capitalise } from '../../utils/words';

export function feelText({ feel, painType, severity }: BodyMark): string {
    return painType ? `${capitalise(painType)}, ${severity} of 10` : capitalise(feel);
}

/** "Sore · marked yesterday". */
export function markedWhen(mark: BodyMark, today: LocalDate): string {
    const days = Math.max(0, daysBetween(mark.date, today));
    return `${feelText(mark)} · marked ${['today', 'yesterday'][days] ?? `${days} days ago`}`;
}
