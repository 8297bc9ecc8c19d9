/** Text in the app's type scale. */
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { colours, type Tone, typeScale } from '../../theme/tokens';

interface Props extends TextProps {
    variant?: keyof typeof typeScale;
    tone?: Tone;
    centred?: boolean;
    children: ReactNode;
}

export default function Text({ variant = 'body', tone, centred, style, ...rest }: Props) {
    return (
        <NativeText
            {...rest}
            style={[styles.base, styles[variant], tone && { color: colours[tone] }, centred && styles.centred, style]}
        />
    );
}

const styles = StyleSheet.create({
    ...typeScale,
    base: { color: colours.text, flexShrink: 1 },
    centred: { textAlign: 'center' },
});
