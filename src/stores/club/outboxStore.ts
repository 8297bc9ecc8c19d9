/** Messages and read receipts on their way to the club. Each stays on the phone until the server has answered for it. */
import { Mutex } from 'async-mutex';

import type { ClubLink } from '../../../contract/club';
import type { Message } from '../../../contract/team';
import type { PlayerApi } from '../../models/api';
import type { Outgoing, Unsent } from '../../models/club';
import { ApiError, PlayerError } from '../../models/errors';
import { unsentTo } from '../../rules/membership';
import { OUTBOX } from '../../services/storage/formats';
import type { Shelf } from '../shelfStore';
import type { ClubStore } from './clubStore';

const MOST_MESSAGES = 50;
const MOST_RECEIPTS = 500;
/** Refusals that trying again cannot change. */
const FINAL: ApiError['code'][] = ['invalid', 'feature_off', 'not_found', 'conflict', 'too_large'];

export type OutboxStore = ReturnType<typeof createOutboxStore>;
/** Told of a message as the server now holds it. */
export type OnStored = (clubId: string, message: Message) => void;

export function createOutboxStore(api: PlayerApi, shelf: Shelf, club: ClubStore) {
    const waiting = shelf.open(OUTBOX);
    const flushes = new Mutex();

    const change = <List extends keyof Outgoing>(list: List, next: (rows: Outgoing[List]) => Outgoing[List]) =>
        waiting.getState().update((outgoing) => ({ ...outgoing, [list]: next(outgoing[list]) }));
    const remove = (id: string) => change('messages', (messages) => messages.filter((other) => other.id !== id));

    /** Gives the reason if the call was refused for good, and rejects if it is worth another try. */
    async function deliver(link: ClubLink, call: () => Promise<Message>, onStored: OnStored) {
        try {
            onStored(link.club.id, await club.whileSharing(link, call));
            return undefined;
        } catch (error) {
            if (error instanceof ApiError && FINAL.includes(error.code)) return error.message;
            throw error;
        }
    }

    /** False once nothing more can go. */
    async function sendNext(onStored: OnStored): Promise<boolean> {
        const link = club.sharedLink();
        if (!link) return false;
        const { messages, receipts } = waiting.getState().value;
        const message = unsentTo(link, messages).find(({ refusal }) => refusal === undefined);
        const receipt = receipts.find(({ clubId }) => clubId === link.club.id);

        if (message) {
            const { id, party, body } = message;
            const refusal = await deliver(link, () => api('sendMessage', { body: { id, party, body } }), onStored);
            if (refusal === undefined) await remove(id);
            else await change('messages', (all) => all.map((each) => (each.id === id ? { ...each, refusal } : each)));
        } else if (receipt) {
            await deliver(link, () => api('readMessage', { params: { id: receipt.id } }), onStored);
            await change('receipts', (all) => all.filter(({ id }) => id !== receipt.id));
        }
        return Boolean(message ?? receipt);
    }

    return {
        waiting,
        remove,

        /** Whatever was left unsent to an earlier club makes way. */
        add: (message: Unsent) =>
            change('messages', (messages) => {
                const kept = messages.filter(({ clubId }) => clubId === message.clubId);
                if (kept.length >= MOST_MESSAGES)
                    throw new PlayerError(
                        `${MOST_MESSAGES} messages are already waiting. Send this when they have gone.`,
                    );
                return [...kept, message];
            }),

        noteSeen: (clubId: string, ids: string[]) =>
            change('receipts', (receipts) =>
                [...receipts.filter(({ id }) => !ids.includes(id)), ...ids.map((id) => ({ id, clubId }))].slice(
                    -MOST_RECEIPTS,
                ),
            ),

        /** Sends in order, and rejects at the first failure that may pass. */
        flush: (onStored: OnStored) =>
            flushes.runExclusive(async () => {
                await waiting.getState().load();
                while (await sendNext(onStored));
            }),
    };
}
