/** What sheets and dialogs share: they cover their screen, and answer Android's Back, VoiceOver's scrub and Escape. */
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { CoverContext } from './OverlayHost';
import { useAndroidBack } from './useAndroidBack';

interface Props {
    onEscape(): void;
    children: ReactNode;
}

/** Listens for Escape, and afterwards hands the focus back to the control that had it. */
function holdBrowser(escape: () => void) {
    const opener = document.activeElement as HTMLElement | null;
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && escape();
    // Captured, because a text field keeps its keys from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => {
        document.removeEventListener('keydown', onKey, true);
        requestAnimationFrame(() => document.activeElement === document.body && opener?.focus({ preventScroll: true }));
    };
}

function Cover({ onEscape, children }: Props) {
    const count = use(CoverContext);
    const escape = useEffectEvent(onEscape);

    // In step with the portal, so that opening takes no extra render.
    useLayoutEffect(() => {
        count(1);
        return () => count(-1);
    }, [count]);
    useAndroidBack(onEscape);
    useEffect(() => {
        if (Platform.OS === 'web') return holdBrowser(() => escape());
        // A field behind would keep its keyboard over the overlay's buttons.
        Keyboard.dismiss();
    }, []);

    return (
        <Portal>
            <View collapsable={false} onAccessibilityEscape={onEscape} style={StyleSheet.absoluteFill}>
                {children}
            </View>
        </Portal>
    );
}

/** It steps aside while another screen is on top, as after a tap on the reminder. */
export default function Overlay(props: Props) {
    return useIsFocused() && <Cover {...props} />;
}
