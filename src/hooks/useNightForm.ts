/** The form that logs, corrects or deletes one night. */
import { useState } from 'react';
import { useStore } from 'zustand';

import { PlayerError } from '../models/errors';
import type { NightReadings } from '../models/healthDay';
import type { LocalDate } from '../models/time';
import { nightForm } from '../rules/forms';
import { withTyped } from '../rules/signals';
import { saveTypedNight } from '../stores/logActions';
import { durationOf } from '../utils/words';
import { useCheckedForm } from './useCheckedForm';
import { usePlayer } from './usePlayer';
import { useToast } from './useToast';

export function useNightForm(date: LocalDate) {
    const { journal } = usePlayer();
    const toast = useToast();
    const stored = useStore(journal.days, ({ rows }) => rows.find((day) => day.date === date));
    // A health read can revise the night while the form still shows the earlier figures.
    const [opened] = useState(stored);
    const { sleepMinutes = 0, restingHr, hrvMs } = withTyped(stored ?? { date });
    const text = (value: number | undefined) => (value ? String(value) : '');

    async function save(readings: NightReadings) {
        if (
            (['restingHr', 'hrvMs'] as const).some(
                (field) => opened?.[field] && !opened.typed?.[field] && !readings[field],
            )
        ) {
            throw new PlayerError('A reading from your device cannot be left empty. Type a figure to replace it.');
        }
        // A reading left as the device gave it stays the device's, and so keeps its usual.
        const changed = Object.entries(readings).filter(
            ([field, value]) =>
                value !== undefined && [opened, stored].every((day) => value !== day?.[field as keyof NightReadings]),
        );
        await saveTypedNight(journal, date, changed.length > 0 ? Object.fromEntries(changed) : undefined);
        // This also takes away the Undo of an earlier deletion, which would now write over the new entry.
        toast({ text: `Saved ${durationOf(readings.sleepMinutes ?? 0)} of sleep` });
    }

    async function remove() {
        await saveTypedNight(journal, date, undefined);
        toast({ text: 'Your entry is deleted', undo: () => saveTypedNight(journal, date, stored?.typed) });
    }

    const filled = {
        hours: text(Math.floor(sleepMinutes / 60)),
        minutes: text(sleepMinutes % 60),
        restingHr: text(restingHr),
        hrvMs: text(hrvMs),
    };
    return {
        form: useCheckedForm(nightForm, filled, save),
        hasSleep: sleepMinutes > 0,
        hasTyped: stored?.typed !== undefined,
        hasRead: (stored?.sleepMinutes ?? stored?.restingHr ?? stored?.hrvMs) !== undefined,
        remove,
    };
}
