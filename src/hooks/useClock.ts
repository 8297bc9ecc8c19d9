/** The current day and time. */
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { MINUTE_MS } from '../utils/dates';
import { useApp } from './useApp';

export function useToday() {
    return useStore(useApp().clock, (clock) => clock.today);
}

/** Redraws its caller every minute. */
export function useNow() {
    return useStore(useApp().clock, (clock) => clock.now);
}

/** Changes each time that the app returns to the foreground. */
export function useWakings() {
    return useStore(useApp().clock, (clock) => clock.wakings);
}

/** Ticks on the minute, which catches midnight, a clock change and a new time zone alike. */
export function useRunningClock(): void {
    const { clock } = useApp();
    useEffect(() => {
        const { tick, wake } = clock.getState();
        let timer: ReturnType<typeof setTimeout>;
        function waitForMinute() {
            timer = setTimeout(
                () => {
                    tick();
                    waitForMinute();
                },
                MINUTE_MS - (Date.now() % MINUTE_MS),
            );
        }
        waitForMinute();
        const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
        return () => {
            clearTimeout(timer);
            foreground.remove();
        };
    }, [clock]);
}
