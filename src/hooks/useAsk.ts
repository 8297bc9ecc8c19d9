/** One room's Ask box: the question, the facts picked to go with it, and the past turns. */
import { useState } from 'react';

import { askRoutes } from '../../contract/ask';
import type { StaffRole } from '../../contract/vocabulary';
import type { AiTurn } from '../models/aiTurn';
import { factsFor } from '../rules/askFacts';
import { AI_TURNS } from '../services/storage/formats';
import { useAction } from './useAction';
import { useCheckedForm } from './useCheckedForm';
import { usePlayer, useStored } from './usePlayer';
import { useAssessment } from './useReadiness';
import { useServerQuery } from './useServerQuery';
import { useWatchedSpots } from './useStaffItems';
import { useToast } from './useToast';

const TURNS_KEPT = 20;
const questionForm = askRoutes.ask.body.pick({ question: true });

/** Oldest first. */
function useTurns(role: StaffRole) {
    const { value: stored, update } = useStored({ ...AI_TURNS, name: `${AI_TURNS.name}/${role}` });
    const toast = useToast();
    // An answer may be urgent, so this visit's turns show even if they cannot be saved.
    const [fresh, setFresh] = useState<AiTurn[]>([]);

    return {
        earlier: stored.filter(({ at }) => !fresh.some((turn) => turn.at === at)),
        fresh,
        add(turn: AiTurn) {
            setFresh((turns) => [...turns, turn]);
            return update((turns) => [...turns, turn].slice(-TURNS_KEPT));
        },
        clear: useAction(async () => {
            await update(() => []);
            setFresh([]);
            const undo = () => update((since) => [...stored, ...since].slice(-TURNS_KEPT));
            toast({ text: 'Past questions deleted', undo });
        }).run,
    };
}

export function useAsk(role: StaffRole) {
    const { api } = usePlayer();
    const status = useServerQuery('aiStatus', {});
    const { add, ...turns } = useTurns(role);
    const [pickedKeys, setPickedKeys] = useState<string[]>([]);
    const facts = factsFor(role, useAssessment(), useWatchedSpots()).map((fact) => ({
        ...fact,
        picked: pickedKeys.includes(fact.key),
    }));

    const form = useCheckedForm(questionForm, { question: '' }, async ({ question }) => {
        const texts = facts.filter(({ picked }) => picked).map(({ text }) => text);
        const reply = await api('ask', { body: { role, question, facts: texts } });
        if (status.error) void status.refetch();
        await add({ ...reply, role, question, at: Date.now() });
        setPickedKeys([]);
    });

    const pick = (key: string, picked: boolean) =>
        setPickedKeys((keys) => (picked ? [...keys, key] : keys.filter((other) => other !== key)));
    return { status, turns, facts, pick, form };
}
