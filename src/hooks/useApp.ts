/** The stores that last as long as the app. */
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '../models/services';
import { createAccountStore } from '../stores/accountStore';
import { createClockStore } from '../stores/clockStore';
import { createToastStore } from '../stores/toastStore';

export function createAppStores(services: Services) {
    const account = createAccountStore(services);
    const toast = createToastStore();
    // One account's message, and its Undo, must not reach whoever comes next.
    account.subscribe(toast.getState().reset);
    return {
        account,
        clock: createClockStore(),
        toast,
        onReminderTapped: services.reminders.onTapped,
    };
}

export const AppContext = createContext<ReturnType<typeof createAppStores> | undefined>(undefined);

export function useApp() {
    const app = use(AppContext);
    if (!app) throw new Error('Used outside App.');
    return app;
}

export function useAccount() {
    return useStore(useApp().account);
}
