/** Anything that can be tapped: a button by default, thumb-sized, with a ripple. */
import type { ComponentProps, KeyboardEvent } from 'react';
import { Platform, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colours, TARGET } from '../../theme/tokens';

interface Props extends Omit<ComponentProps<typeof TouchableRipple>, 'style' | 'onPress'> {
    onPress(): void;
    style?: StyleProp<ViewStyle>;
}

// Left to itself, Paper works these colours out on every render.
const RIPPLE = `${colours.text}1F`;

/** A browser presses only buttons with Space, which is the usual key for switches, radios and tick boxes too. */
function spaceKey(press: () => void) {
    return {
        onKeyDown(event: KeyboardEvent) {
            if (event.key !== ' ') return;
            event.preventDefault();
            if (!event.repeat) press();
        },
    };
}

export default function Touchable({ role = 'button', style, children, ...rest }: Props) {
    const keys = Platform.OS === 'web' && role !== 'button' && !rest.disabled && spaceKey(rest.onPress);
    return (
        <TouchableRipple
            role={role}
            borderless
            rippleColor={RIPPLE}
            underlayColor={rest.rippleColor?.toString() ?? RIPPLE}
            {...keys}
            {...rest}
            style={[styles.target, style]}
        >
            <>{children}</>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TARGET, justifyContent: 'center' },
});
