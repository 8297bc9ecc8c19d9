/** One message: the club's on the left, the player's on the right. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, GUTTER, radius, space } from '../../theme/tokens';
import Text from '../ui/Text';

interface Props {
    own: boolean;
    body: string;
    caption: string;
    children?: ReactNode;
}

export default function Bubble({ own, body, caption, children }: Props) {
    return (
        <View style={[styles.bubble, own ? styles.own : styles.theirs]}>
            <Text selectable>{body}</Text>
            <Text variant="caption">{caption}</Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bubble: { maxWidth: '88%', gap: space.xs, marginVertical: space.xs, padding: GUTTER, borderRadius: radius.lg },
    own: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs, backgroundColor: colours.control },
    theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs, backgroundColor: colours.card },
});
