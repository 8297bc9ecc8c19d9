/** Makes the reply that the player sees, before the model is called or from what it said. */
import type { RouteReply } from '../../contract/routes';
import { DISCLAIMER } from '../../contract/vocabulary';
import { seeksClearance } from './checks/clearance';
import { grantsPermission } from './checks/permission';
import { soundsUrgent } from './checks/urgency';
import { REFUSAL_MARK } from './prompt';
import { REFUSAL, URGENT } from './wording';

type Reply = RouteReply<'ask'>;

const LONGEST_ANSWER = 1500;

function reply(paragraphs: string[], refused: boolean): Reply {
    return { answer: [...paragraphs, DISCLAIMER].join('\n\n'), refused };
}

function shorten(text: string): string {
    const characters = [...text];
    return characters.length > LONGEST_ANSWER ? `${characters.slice(0, LONGEST_ANSWER).join('').trimEnd()}…` : text;
}

/** The reply to a question that must not reach the model, if this is one. */
export function replyWithoutModel(question: string): Reply | undefined {
    const refused = seeksClearance(question);
    if (soundsUrgent(question)) return reply(refused ? [URGENT, REFUSAL] : [URGENT], refused);
    return refused ? reply([REFUSAL], true) : undefined;
}

export function replyFromModel(text: string, question: string): Reply {
    const answer = shorten(text.replaceAll(DISCLAIMER, '').trim());
    const refused = text.includes(REFUSAL_MARK) || grantsPermission(answer, question);
    return reply([refused ? REFUSAL : answer], refused);
}
