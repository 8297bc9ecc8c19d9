/** A dot over the corner of a tab that leads to an unread message. The tab says so through `unreadName`. */
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colours, space, type Tone } from '../../theme/tokens';

export const unreadName = (name: string) => `${name}, unread message`;

export default function UnreadDot({ tone = 'accent', style }: { tone?: Tone; style: StyleProp<ViewStyle> }) {
    return <View style={[styles.dot, { backgroundColor: colours[tone] }, style]} />;
}

const styles = StyleSheet.create({
    dot: { position: 'absolute', width: space.sm, height: space.sm, borderRadius: space.xs },
});
