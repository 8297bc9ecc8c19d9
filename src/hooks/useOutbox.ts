/** The message being written, those waiting to go, and receipts for those that were seen. */
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { ClubLink } from '../../contract/club';
import { type Message, outgoingMessage } from '../../contract/team';
import type { Draft, Unsent } from '../models/club';
import { PlayerError } from '../models/errors';
import { unsentTo } from '../rules/membership';
import { OUTBOX } from '../services/storage/formats';
import { useAction } from './useAction';
import { usePlayer, useStored } from './usePlayer';
import { useToast } from './useToast';

function draftFor({ club }: ClubLink, draft: Draft | null | undefined): Draft {
    return draft?.clubId === club.id ? draft : { clubId: club.id, party: 'club', body: '' };
}

/** Puts text in the composer, after whatever is already there. */
export function useAddToDraft() {
    const store = usePlayer().draft;
    return async (link: ClubLink, added: Pick<Draft, 'party' | 'body'>) => {
        await store.getState().load();
        const draft = draftFor(link, store.getState().draft);
        const body = draft.body.includes(added.body) ? draft.body : `${draft.body.trim()}\n\n${added.body}`.trim();
        await store.getState().write({ ...draft, party: added.party, body });
    };
}

export function useComposer(link: ClubLink) {
    const { outbox, draft: store } = usePlayer();
    const { draft: saved, unsaved, load, write } = useStore(store);
    useEffect(() => void load(), [load]);
    const draft = draftFor(link, saved);

    const send = useAction(
        async () => {
            const { data, error } = outgoingMessage.safeParse({ ...draft, id: randomUUID() });
            if (error) throw new PlayerError(error.issues[0]?.message);
            await outbox.add({ ...data, clubId: draft.clubId, linkedAt: link.linkedAt });
            const typedSince = draftFor(link, store.getState().draft).body.replace(draft.body, '');
            await write({ ...draft, body: typedSince });
        },
        { inline: true },
    );

    return {
        draft,
        problem: send.problem ?? (unsaved ? 'Your phone could not save this draft.' : undefined),
        onChange: (changes: Partial<Draft>) => void write({ ...draft, ...changes }),
        onSend: send.run,
    };
}

export function useUnsent(link: ClubLink) {
    const { outbox } = usePlayer();
    const { messages } = useStored(OUTBOX).value;
    const addToDraft = useAddToDraft();
    const toast = useToast();

    return {
        unsent: useMemo(() => unsentTo(link, messages), [link, messages]),
        edit: useAction((message: Unsent) => addToDraft(link, message).then(() => outbox.remove(message.id))).run,
        discard: useAction(async (message: Unsent) => {
            await outbox.remove(message.id);
            toast({ text: 'Message deleted', undo: () => outbox.add(message) });
        }).run,
    };
}

/** Notes the club's messages among `seen` as read. The club is told once the player is online and sharing. */
export function useReceipts(link: ClubLink, seen: Message[]): void {
    const { outbox } = usePlayer();
    const clubId = link.club.id;
    const unread = seen.flatMap(({ id, fromClub, readAt }) => (fromClub && !readAt ? id : [])).join();
    useEffect(() => {
        // One that cannot be saved stays unread, and is noted when it is next seen.
        if (unread) void Promise.allSettled([outbox.noteSeen(clubId, unread.split(','))]);
    }, [outbox, clubId, unread]);
}
