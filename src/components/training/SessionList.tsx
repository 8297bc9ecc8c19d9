/** The player's sessions, newest first. Only the rows near the screen are drawn. */
import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SESSION_TYPES } from '../../data/sessionTypes';
import type { Session } from '../../models/session';
import type { LocalDate } from '../../models/time';
import { loadOf } from '../../rules/load';
import { GUTTER, space } from '../../theme/tokens';
import { numberText, pastDayText } from '../../utils/format';
import Row from '../ui/Row';

interface Shared {
    today: LocalDate;
    onOpen(session: Session): void;
}

interface Props extends Shared {
    sessions: readonly Session[];
    onEndReached(): void;
    /** Scrolls with the list, above it. */
    children: ReactNode;
}

const SessionRow = memo(function SessionRow({ session, today, onOpen }: Shared & { session: Session }) {
    const { type, date, minutes, rpe, rpeFrom, source } = session;
    const { icon, label } = SESSION_TYPES[type];
    const when = `${pastDayText(date, today)}${source === 'health' ? ' · Imported' : ''}`;
    const work = `${minutes} min · Effort ${rpe}${rpeFrom === 'estimate' ? ', estimated' : ''}`;
    return (
        <View style={styles.row}>
            <Row
                icon={icon}
                title={label}
                detail={`${when}\n${work}`}
                value={numberText(loadOf([session]))}
                onPress={() => onOpen(session)}
            />
        </View>
    );
});

export default function SessionList({ sessions, onEndReached, children, ...shared }: Props) {
    return (
        <FlatList
            data={sessions}
            renderItem={({ item }) => <SessionRow session={item} {...shared} />}
            ListHeaderComponent={<View style={styles.header}>{children}</View>}
            initialNumToRender={5}
            windowSize={5}
            onEndReached={onEndReached}
            onEndReachedThreshold={2}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.md, paddingBottom: space.md },
    header: { gap: GUTTER },
    // Not a gap on the list, which the room kept for undrawn rows would leave out.
    row: { paddingTop: space.sm },
});
