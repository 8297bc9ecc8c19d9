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
}

export function createToastStore() {
    return createStore<ToastState>((set) => ({ show: (message) => set({ message }) }));
}
