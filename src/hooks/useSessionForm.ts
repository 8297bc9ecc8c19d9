/** The form that adds, corrects or deletes one session. */
import { useState } from 'react';

import type { Session } from '../models/session';
import { sessionForm } from '../rules/forms';
import { editedSession, newSession } from '../rules/sessions';
import { removeSession, saveSession } from '../stores/logActions';
import { newRowId } from '../utils/ids';
import { useCheckedForm } from './useCheckedForm';
import { useToday } from './useClock';
import { usePlayer, useProfile, useSessions } from './usePlayer';
import { useToast } from './useToast';

export function useSessionForm(opened: Session | undefined) {
    const { journal } = usePlayer();
    const { sportType } = useProfile().profile;
    const sessions = useSessions();
    const today = useToday();
    const toast = useToast();
    // A health read or a half-finished save may have changed it since the form opened.
    const session = sessions.find(({ id }) => id === opened?.id) ?? opened;

    const [likelyTypes] = useState(() =>
        [opened?.type, ...sessions.map(({ type }) => type).reverse(), sportType].filter((type) => type !== undefined),
    );
    const filled = {
        type: likelyTypes[0],
        date: opened?.date ?? today,
        minutes: String(opened?.minutes ?? ''),
        rpe: opened?.rpe,
    };

    const form = useCheckedForm(sessionForm(filled.date > today ? filled.date : today), filled, async (entry) => {
        await saveSession(
            journal,
            session ? editedSession(session, entry, Date.now()) : newSession(entry, newRowId(), Date.now()),
        );
        await journal.loadFor(today);
        toast({ text: 'Workout saved' });
    });

    async function remove() {
        if (!session) return;
        await removeSession(journal, session);
        await journal.loadFor(today);
        toast({ text: 'Workout deleted', undo: () => saveSession(journal, session) });
    }

    return { form, likelyTypes, remove };
}
