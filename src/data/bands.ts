/** What a day in the plan can be. The glyphs differ in shape, so that none relies on colour. */
import type { IconName } from '../models/icon';

/** Lightest first. */
export const BANDS = ['rest', 'light', 'moderate', 'hard'] as const;
export type Band = (typeof BANDS)[number];

/** A match has no band, and nor has a day with nothing to plan from. */
export type DayKind = Band | 'match' | 'unplanned';

export const DAY_KINDS: Record<DayKind, { label: string; title: string; icon: IconName }> = {
    rest: { label: 'Rest', title: 'Rest day', icon: 'sleep' },
    light: { label: 'Light', title: 'Light day', icon: 'chevron-up' },
    moderate: { label: 'Moderate', title: 'Moderate day', icon: 'chevron-double-up' },
    hard: { label: 'Hard', title: 'Hard day', icon: 'chevron-triple-up' },
    match: { label: 'Match', title: 'Match day', icon: 'flag-variant' },
    unplanned: { label: 'No plan', title: 'No plan yet', icon: 'minus' },
};
