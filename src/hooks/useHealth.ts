/** The link to the phone's health store, and the questions that its workouts raise. */
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Session } from '../models/session';
import { findLookAlike, findUnrated } from '../rules/health/questions';
import { saveSession } from '../stores/logActions';
import { useAction } from './useAction';
import { useToday } from './useClock';
import { usePlayer, useSessions } from './usePlayer';
import { useToast } from './useToast';

export function useHealth() {
    return useStore(usePlayer().health);
}

export function useWorkoutQuestions() {
    const sessions = useSessions();
    const today = useToday();
    return useMemo(
        () => ({ lookAlike: findLookAlike(sessions, today), unrated: findUnrated(sessions, today) }),
        [sessions, today],
    );
}

/** Saves the player's answer on an imported workout, then says `text` with an Undo. */
export function useWorkoutAnswer(workout: Session) {
    const { journal } = usePlayer();
    const toast = useToast();
    return useAction(async (answer: Partial<Session>, text: string) => {
        await saveSession(journal, { ...workout, ...answer });
        toast({ text, undo: () => saveSession(journal, workout) });
    }).run;
}
