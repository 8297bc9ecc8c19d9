/** Showing a passing message, and the message that is showing. */
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { errorText } from '../models/errors';
import { useApp } from './useApp';

const TO_READ_MS = 3000;
const TO_ACT_MS = 8000;

export function useToast() {
    return useApp().toast.getState().show;
}

export function useCurrentToast() {
    const { message, show } = useStore(useApp().toast);

    useEffect(() => {
        if (!message) return;
        const timer = setTimeout(() => show(undefined), message.undo || message.failure ? TO_ACT_MS : TO_READ_MS);
        return () => clearTimeout(timer);
    }, [message, show]);

    if (!message) return undefined;
    const { text, failure, undo } = message;
    function onUndo() {
        show(undefined);
        undo?.().catch((error: unknown) => show({ text: errorText(error), failure: true, undo }));
    }
    return { text, failure, onUndo: undo && onUndo, onDismiss: () => show(undefined) };
}
