/** A heading that takes the focus when it appears or changes, so that screen readers and keyboards start from it. */
import { type ComponentProps, createContext, use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View, type ViewProps } from 'react-native';

import Text from './Text';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'maxFontSizeMultiplier'> {
    text: string;
    style?: ViewProps['style'];
}

/** False inside an overlay that is not showing. */
export const ShownContext = createContext(true);

/** A screen reader ignores a view that is still sliding in. */
const ARRIVAL_MS = 350;

export default function Prompt({ text, style, ...type }: Props) {
    const heading = useRef<View & HTMLElement>(null);
    const shown = use(ShownContext);

    useEffect(() => {
        const view = heading.current;
        if (!view || !shown) return;
        if (Platform.OS === 'web') return view.focus({ preventScroll: true });
        const timer = setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'), ARRIVAL_MS);
        return () => clearTimeout(timer);
    }, [text, shown]);

    return (
        <View
            ref={heading}
            accessible
            role="heading"
            // On Android this would take it away from TalkBack.
            tabIndex={Platform.OS === 'web' ? -1 : undefined}
            style={[styles.heading, style]}
        >
            <Text {...type}>{text}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { outlineStyle: 'solid', outlineWidth: 0 },
});
