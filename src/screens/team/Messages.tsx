/** The thread with the club, newest at the bottom. A message counts as read only once it has been in view. */
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, Platform, RefreshControl, ScrollView, StyleSheet, View, type ViewToken } from 'react-native';

import type { ClubLink } from '../../../contract/club';
import type { Message } from '../../../contract/team';
import Bubble from '../../components/team/Bubble';
import UnsentBubble from '../../components/team/UnsentBubble';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Remote from '../../components/ui/Remote';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useClub } from '../../hooks/useClub';
import { useReceipts, useUnsent } from '../../hooks/useOutbox';
import { useThread } from '../../hooks/useThread';
import { useWatched } from '../../hooks/useWatched';
import { colours, space } from '../../theme/tokens';
import { instantText } from '../../utils/format';
import ClubSharingSwitch from '../parts/ClubSharingSwitch';

/** Wholly in view or filling half of it, and not merely flicked past. */
const SEEN = { viewAreaCoveragePercentThreshold: 50, minimumViewTime: 300 };

interface ThreadProps {
    link: ClubLink;
    messages: Message[];
    thread: ReturnType<typeof useThread>;
    watched: boolean;
    /** Goes under the newest message. */
    children: ReactNode;
}

function Thread({ link, messages, thread: { older, refetch }, watched, children }: ThreadProps) {
    const today = useToday();
    const pull = useAction(() => refetch());
    const puller = <RefreshControl refreshing={pull.busy} tintColor={colours.accent} onRefresh={pull.run} />;
    const [inView, setInView] = useState<string[]>([]);
    const onView = useCallback(
        (view: { viewableItems: ViewToken[] }) => setInView(view.viewableItems.map(({ key }) => key)),
        [],
    );
    useReceipts(link, watched ? messages.filter(({ id }) => inView.includes(id)) : []);

    const list = useRef<FlatList<Message>>(null);
    const justWritten = useUnsent(link).unsent.at(-1)?.id;
    useEffect(() => {
        if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [justWritten]);

    return (
        <FlatList
            ref={list}
            inverted
            tabIndex={0}
            data={messages}
            renderItem={({ item: { fromClub, party, body, sentAt } }) => (
                <Bubble
                    own={!fromClub}
                    body={body}
                    caption={`${fromClub ? 'From' : 'To'} ${party} · ${instantText(sentAt, today)}`}
                />
            )}
            onEndReached={older?.load}
            viewabilityConfig={SEEN}
            onViewableItemsChanged={onView}
            keyboardShouldPersistTaps="handled"
            // A browser has no pull, and its wrapper for one would invert the list a second time.
            refreshControl={Platform.OS === 'web' ? undefined : puller}
            contentContainerStyle={styles.inset}
            ListHeaderComponent={
                <>
                    {messages.length === 0 && (
                        <EmptyState
                            icon="message-outline"
                            title="No messages yet"
                            text="Write to your club or its physio below."
                        />
                    )}
                    {children}
                </>
            }
            ListFooterComponent={
                older && <Button kind="text" label="Show earlier messages" busy={older.busy} onPress={older.load} />
            }
        />
    );
}

export default function Messages({ link }: { link: ClubLink }) {
    const sharing = useClub().sharing === 'on';
    const watched = useWatched();
    const thread = useThread(link, watched);
    const { unsent, edit, discard } = useUnsent(link);

    // One whose reply was lost is in the thread already.
    const waiting = unsent
        .filter(({ id }) => !thread.data?.some((message) => message.id === id))
        .map((message) => (
            <UnsentBubble
                key={message.id}
                message={message}
                sharing={sharing}
                onEdit={link.club.messagesOn ? edit : undefined}
                onDelete={discard}
            />
        ));
    const state = <Remote query={thread}>{() => null}</Remote>;
    const ending = (
        <>
            {waiting}
            {!sharing && link.club.messagesOn && (
                <View style={styles.gate}>
                    <ClubSharingSwitch offDetail="Turn this on to reply, and to show what you have read." />
                </View>
            )}
        </>
    );

    if (!thread.data || !link.club.messagesOn) {
        return (
            <ScrollView tabIndex={0} contentContainerStyle={[styles.inset, styles.grow]}>
                {state}
                {ending}
            </ScrollView>
        );
    }
    return (
        <View style={styles.frame}>
            <View style={styles.inset}>{state}</View>
            <Thread link={link} messages={thread.data} thread={thread} watched={watched}>
                {ending}
            </Thread>
        </View>
    );
}

const styles = StyleSheet.create({
    inset: { paddingHorizontal: space.md },
    frame: { flex: 1, overflow: 'hidden' },
    grow: { flexGrow: 1, paddingBottom: space.md },
    gate: { gap: space.sm, marginTop: space.sm },
});
