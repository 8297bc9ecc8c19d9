/** The player's thread with their club, read a page at a time. */
import { type InfiniteData, type QueryClient, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ClubLink } from '../../contract/club';
import { type Message, MESSAGE_PAGE } from '../../contract/team';
import { teamKey, turnedOff } from './useClub';
import { usePlayer } from './usePlayer';

const POLL_MS = 30_000;

/** The latest page first, and each page oldest first. */
type Pages = InfiniteData<Message[]>;

const newestFirst = ({ pages }: Pages) => pages.flatMap((page) => [...page].reverse());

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

/** Newest first. It looks for new messages while `watched`. */
export function useThread(link: ClubLink, watched: boolean) {
    const { api, club } = usePlayer();
    const client = useQueryClient();
    const clubId = link.club.id;
    const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
        queryKey: teamKey(clubId, 'messages'),
        queryFn: ({ pageParam }) =>
            club.confirm(link).then(() => api('messages', { query: { before: pageParam ?? undefined } })),
        initialPageParam: null as string | null,
        getNextPageParam: (page) => (page.length >= MESSAGE_PAGE ? page[0]?.id : undefined),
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
