/** The one passing message on screen. */
import { createStore } from 'zustand/vanilla';

export interface ToastMessage {
    text: string;
    failure?: boolean;
    undo?(): Promise<void>;
}

interface ToastState {
    message?: ToastMessage;
    show(message: ToastMessage | undefined): void;
    /** Clears the message and silences the `show` handed out so far, so that work still under way says nothing. */
    reset(): void;
}

export function createToastStore() {
    return createStore<ToastState>((set, get) => {
        function fresh() {
            function show(message: ToastMessage | undefined) {
                if (get().show === show && get().message !== message) set({ message });
            }
            return { message: undefined, show };
        }
        return { ...fresh(), reset: () => set(fresh()) };
    });
}
