/** The player's thread with their club, read a page at a time. */
import {
    type InfiniteData,
    infiniteQueryOptions,
    type QueryClient,
    useInfiniteQuery,
    useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ClubLink } from '../../contract/club';
import { type Message, MESSAGE_PAGE } from '../../contract/team';
import { OUTBOX } from '../services/storage/formats';
import { teamKey, turnedOff, useClubLink } from './useClub';
import { usePlayer, useStored } from './usePlayer';

const POLL_MS = 30_000;

/** The latest page first, and each page oldest first. */
type Pages = InfiniteData<Message[]>;

const newestFirst = ({ pages }: Pages) => pages.flatMap((page) => [...page].reverse());

function latestUnreadId(thread: Pages): string | null {
    const latest = newestFirst(thread).find(({ fromClub }) => fromClub);
    return latest && !latest.readAt ? latest.id : null;
}

/** Puts a message that was just sent or read into the cached thread. */
export function cacheMessage(client: QueryClient, clubId: string, message: Message): void {
    const queryKey = teamKey(clubId, 'messages');
    client.setQueryData<Pages>(queryKey, (thread) => {
        if (!thread) return undefined;
        const [latest = [], ...older] = thread.pages.map((page) =>
            page.map((other) => (other.id === message.id ? message : other)),
        );
        const isNew = !message.fromClub && ![latest, ...older].flat().includes(message);
        return { ...thread, pages: [isNew ? [...latest, message] : latest, ...older] };
    });
    // A read that began before the message was stored would otherwise take it off the screen again.
    if (!message.fromClub) void client.invalidateQueries({ queryKey });
}

function useThreadOptions(link: ClubLink | null) {
    const { api, club } = usePlayer();
    return infiniteQueryOptions({
        queryKey: teamKey(link?.club.id, 'messages'),
        queryFn: ({ pageParam }) =>
            club.confirm(link).then(() => api('messages', { query: { before: pageParam ?? undefined } })),
        initialPageParam: null as string | null,
        getNextPageParam: (page) => (page.length >= MESSAGE_PAGE ? page[0]?.id : undefined),
    });
}

/**
 * Whether the club's latest message has yet to be seen. Earlier ones do not count, since nothing in the thread says
 * which to scroll back to. Until `mayFetch`, it answers from the cache.
 */
export function useUnread(mayFetch = true): boolean {
    const link = useClubLink();
    const messagesOn = link?.club.messagesOn === true;
    const { value: outbox, loaded } = useStored(OUTBOX);
    const { data: unreadId } = useInfiniteQuery({
        ...useThreadOptions(link),
        select: latestUnreadId,
        enabled: messagesOn && mayFetch,
    });
    return messagesOn && loaded && Boolean(unreadId) && !outbox.receipts.some(({ id }) => id === unreadId);
}

/** Newest first. It looks for new messages while `watched`. */
export function useThread(link: ClubLink, watched: boolean) {
    const client = useQueryClient();
    const clubId = link.club.id;
    const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
        ...useThreadOptions(link),
        select: newestFirst,
        refetchInterval: watched && POLL_MS,
    });

    // Only the latest page is kept on the phone.
    useEffect(() => {
        const trim = (thread?: Pages) => thread && { pages: thread.pages.slice(0, 1), pageParams: [null] };
        return () => void client.setQueriesData<Pages>({ queryKey: teamKey(clubId, 'messages') }, trim);
    }, [client, clubId]);

    return {
        data,
        error: turnedOff(link, 'messages') ?? error,
        refetch,
        older: hasNextPage
            ? { busy: isFetchingNextPage, load: () => void fetchNextPage({ cancelRefetch: !isFetchingNextPage }) }
            : undefined,
    };
}
