/** Tonight's wind-down time and its reminder. */
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';

import { suggestedWakeTime, windDownOn } from '../rules/windDown';
import { useApp } from './useApp';
import { useToday } from './useClock';
import { useDays, usePlayer, useProfile } from './usePlayer';

/** Uses a suggested wake time until the player has confirmed their own. */
export function useWindDown() {
    const days = useDays();
    const today = useToday();
    const { wakeTime } = useProfile().profile;
    return useMemo(() => windDownOn(days, today, wakeTime ?? suggestedWakeTime(days, today)), [days, today, wakeTime]);
}

export function useReminder() {
    return useStore(usePlayer().reminder);
}

export function useReminderTaps(onTap: () => void): void {
    const { onReminderTapped } = useApp();
    const tapped = useEffectEvent(onTap);
    useEffect(() => onReminderTapped(() => tapped()), [onReminderTapped]);
}
