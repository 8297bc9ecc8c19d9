/** A glyph, a title, one sentence, and what to do next. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../models/icon';
import { colours, radius, space, type Tone } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';

interface Props {
    icon: IconName;
    tone?: Tone;
    title: string;
    text: string;
    children?: ReactNode;
}

export default function EmptyState({ icon, tone = 'accent', title, text, children }: Props) {
    return (
        <View style={styles.empty}>
            <View style={styles.well}>
                <Icon name={icon} size={32} tone={tone} />
            </View>
            <Text role="heading" variant="heading" centred>
                {title}
            </Text>
            <Text variant="detail" centred style={styles.text}>
                {text}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    empty: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingVertical: space.lg },
    well: {
        alignSelf: 'center',
        marginBottom: space.sm,
        padding: space.md,
        borderRadius: radius.round,
        backgroundColor: colours.control,
    },
    text: { marginBottom: space.sm, paddingHorizontal: space.md },
});
