/** The app's own interface to the phone's notifications. */
import type { ClockTime } from './time';

/** There is one reminder, and this is its id. */
export const WIND_DOWN_ID = 'wind-down';

export type ReminderPermission = 'granted' | 'undecided' | 'refused';

export interface ReminderService {
    /** Sets the nightly reminder, replacing any earlier one, and resolves to its id. */
    schedule(time: ClockTime, text: string): Promise<string>;
    cancel(id: string): Promise<void>;
    /** Whether a scheduled reminder would show. Never prompts. */
    permission(): Promise<ReminderPermission>;
    requestPermission(): Promise<ReminderPermission>;
    openSettings(): Promise<void>;
    /** Calls back when the reminder is tapped, including the tap that launched the app. Returns the unsubscribe. */
    onTapped(listener: () => void): () => void;
}
