/** Whether upkeep helped: the player's answers, and sending them to Consensus in the background. */
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Intervention } from '../../contract/vocabulary';
import type { HelpAnswer } from '../models/outcomes';
import { OUTCOMES } from '../services/storage/formats';
import { saveAnswer, sendAnswers } from '../stores/outcomeActions';
import type { Player } from '../stores/playerStore';
import { useAction } from './useAction';
import { useNow } from './useClock';
import { usePlayer, useProfile, useStored } from './usePlayer';

/** Nobody waits on this, and whatever is still queued is tried again within the minute. */
function sendQuietly({ journal, api }: Player): void {
    void Promise.allSettled([sendAnswers(journal, api)]);
}

export function useHelpAnswer(intervention: Intervention) {
    const player = usePlayer();
    const { value, loaded } = useStored(OUTCOMES);
    const { run: give } = useAction(async (answer: HelpAnswer) => {
        await saveAnswer(player.journal, intervention, answer);
        sendQuietly(player);
    });
    return { known: loaded, answer: value.answers[intervention], give };
}

export function useAnswerSending(): void {
    const player = usePlayer();
    const { shareConsensus } = useProfile().profile;
    const now = useNow();

    useEffect(() => {
        sendQuietly(player);
        return onlineManager.subscribe((online) => online && sendQuietly(player));
    }, [player, shareConsensus, now]);
}
