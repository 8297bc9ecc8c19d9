/** Anything that can be tapped: a button by default, thumb-sized, with a ripple. */
import type { ComponentProps } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { TARGET } from '../../theme/tokens';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'style'> & { style?: StyleProp<ViewStyle> };

export default function Touchable({ style, children, ...rest }: Props) {
    return (
        <TouchableRipple role="button" borderless {...rest} style={[styles.target, style]}>
            <>{children}</>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TARGET, justifyContent: 'center' },
});
