/** A card, with small capitals as its label. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, GUTTER, radius, space, type Tone } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
    label?: string;
    tone?: Tone;
    /** An icon button opposite the label. */
    action?: ReactNode;
    /** Makes the whole card one button, read out as `spoken`. */
    onPress?(): void;
    spoken?: string;
    children: ReactNode;
}

export default function Card({ label, tone = 'accent', action, onPress, spoken, children }: Props) {
    const content = (
        <>
            {label !== undefined && (
                <View style={styles.head}>
                    <Text role={onPress ? undefined : 'heading'} variant="label" tone={tone}>
                        {label}
                    </Text>
                    {action && <View style={styles.action}>{action}</View>}
                    {onPress && <Icon name="chevron-right" />}
                </View>
            )}
            {children}
        </>
    );
    if (!onPress) return <View style={styles.card}>{content}</View>;
    return (
        <Touchable aria-label={spoken} onPress={() => onPress()} style={styles.card}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: GUTTER,
        padding: space.md,
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: colours.border,
        backgroundColor: colours.card,
    },
    head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.md, zIndex: 1 },
    action: { marginVertical: -14, marginRight: -10 },
});
