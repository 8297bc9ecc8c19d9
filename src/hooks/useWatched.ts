/** Whether the player can see this screen: it has the focus, and the app is in the foreground. */
import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}

export function useWatched(): boolean {
    const inForeground = useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
    return useIsFocused() && inForeground;
}
