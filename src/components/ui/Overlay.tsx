/** What sheets and dialogs share: they cover their screen, and answer Android's Back, VoiceOver's scrub and Escape. */
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { CoverContext } from './OverlayHost';
import { ShownContext } from './Prompt';
import { useAndroidBack } from './useAndroidBack';

interface Props {
    /** Laid out, but not shown yet. */
    waiting?: boolean;
    onEscape(): void;
    children: ReactNode;
}

// Phones go by the first two, and a browser by the last.
const UNSEEN = { opacity: 0, pointerEvents: 'none', visibility: 'hidden' } as const;

function watchEscapeKey(escape: () => void) {
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && escape();
    // Captured, because a text field keeps its keys from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
}

function Cover({ onEscape }: Pick<Props, 'onEscape'>) {
    const cover = use(CoverContext);
    const escape = useEffectEvent(onEscape);

    // Before the overlay takes the focus, so that the host can tell where to return it.
    useLayoutEffect(() => cover?.(), [cover]);
    useAndroidBack(onEscape);
    useEffect(() => {
        if (Platform.OS === 'web') return watchEscapeKey(() => escape());
        // A field behind would keep its keyboard over the overlay's buttons.
        Keyboard.dismiss();
    }, []);
    return null;
}

export default function Overlay({ waiting, onEscape, children }: Props) {
    // It steps aside while another screen is on top, as after a tap on the reminder.
    const shown = useIsFocused() && !waiting;
    return (
        <>
            {shown && <Cover onEscape={onEscape} />}
            <Portal>
                <View
                    aria-hidden={!shown}
                    collapsable={false}
                    onAccessibilityEscape={onEscape}
                    style={[StyleSheet.absoluteFill, !shown && UNSEEN]}
                >
                    <ShownContext value={shown}>{children}</ShownContext>
                </View>
            </Portal>
        </>
    );
}
