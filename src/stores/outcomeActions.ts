/** The player's answers to "did it help?", and sending those that they share to Consensus. */
import type { Intervention } from '../../contract/vocabulary';
import type { PlayerApi } from '../models/api';
import { errorCode } from '../models/errors';
import type { HelpAnswer, Outcome } from '../models/outcomes';
import { OUTCOMES } from '../services/storage/formats';
import type { Journal } from './journalStore';

const outcomesIn = (journal: Journal) => journal.shelf.open(OUTCOMES).getState();
const isSharing = (journal: Journal) => journal.profile.getState().value.shareConsensus;

/** The first answer stands. It waits to be sent only if sharing is on as it is given. */
export function saveAnswer(journal: Journal, intervention: Intervention, answer: HelpAnswer): Promise<void> {
    const { shareConsensus, sportType: cohort = 'other' } = journal.profile.getState().value;
    const shared = shareConsensus && answer !== 'unsure' ? [{ cohort, intervention, helped: answer === 'yes' }] : [];
    return outcomesIn(journal).update((outcomes) =>
        outcomes.answers[intervention]
            ? outcomes
            : { answers: { ...outcomes.answers, [intervention]: answer }, waiting: [...outcomes.waiting, ...shared] },
    );
}

async function takeWaiting(journal: Journal, count: number): Promise<Outcome[]> {
    let taken: Outcome[] = [];
    await outcomesIn(journal).update((outcomes) => {
        taken = outcomes.waiting.slice(0, count);
        return taken.length === 0 ? outcomes : { ...outcomes, waiting: outcomes.waiting.slice(count) };
    });
    return taken;
}

/**
 * Sends what is waiting, or drops it if sharing is off. Rejects if it has to stop early.
 *
 * An answer carries no id, so the server would count a repeat. Each therefore leaves the queue before it is sent, once
 * the server has been seen to be up, and goes back only after a refusal that shows it was not counted.
 */
export async function sendAnswers(journal: Journal, api: PlayerApi): Promise<void> {
    if (!isSharing(journal)) return void (await takeWaiting(journal, Infinity));

    await outcomesIn(journal).load();
    while (outcomesIn(journal).value.waiting.length > 0) {
        await api('health', {});
        const [body] = await takeWaiting(journal, 1);
        if (!body || !isSharing(journal)) return;
        try {
            await api('sendOutcome', { body });
        } catch (error) {
            const code = errorCode(error);
            if ((code === 'signed_out' || code === 'too_many') && isSharing(journal)) {
                await outcomesIn(journal).update((kept) => ({ ...kept, waiting: [body, ...kept.waiting] }));
            }
            throw error;
        }
    }
}
