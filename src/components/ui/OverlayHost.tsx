/** Draws sheets and dialogs over its children, which screen readers and keyboards cannot reach meanwhile. */
import { createContext, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { DOUBLE_TAP_MS } from './useSettled';

/** Called as an overlay opens. What it returns is called as that closes. */
export const CoverContext = createContext<(() => () => void) | undefined>(undefined);

// Hiding restyles the whole screen, so it waits until the tap's own result has been drawn.
const HIDE_AFTER_MS = 250;

function Underlay({ children }: { children: ReactNode }) {
    const [hidden, setHidden] = useState(false);
    const open = useRef(0);
    const opener = useRef<HTMLElement>(null);

    const cover = useCallback(() => {
        const catchUp = () => setHidden(open.current > 0);
        if (Platform.OS === 'web' && !document.activeElement?.matches('body, [aria-modal] *')) {
            opener.current = document.activeElement as HTMLElement;
        }
        open.current += 1;
        setTimeout(catchUp, HIDE_AFTER_MS);
        return () => {
            open.current -= 1;
            // Any sooner, and a double tap on the overlay's button would land on the screen.
            setTimeout(catchUp, DOUBLE_TAP_MS);
        };
    }, []);

    useEffect(() => {
        if (hidden || !opener.current) return;
        if (document.activeElement === document.body) opener.current.focus({ preventScroll: true });
        opener.current = null;
    }, [hidden]);

    // Phones go by the first, and a browser's Tab key by the second.
    const reach = { 'aria-hidden': hidden, inert: hidden };
    return (
        <View {...reach} collapsable={false} style={[styles.fill, hidden && styles.outOfReach]}>
            <CoverContext value={cover}>{children}</CoverContext>
        </View>
    );
}

export default function OverlayHost({ children }: { children: ReactNode }) {
    return (
        <Portal.Host>
            <Underlay>{children}</Underlay>
        </Portal.Host>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    outOfReach: { pointerEvents: 'none' },
});
