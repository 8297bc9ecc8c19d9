/** Where the current toast shows: in the focused screen, just above its footer, so that it hides no button. */
import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';

export const ToastContext = createContext<ReactNode>(null);

export default function ToastSlot() {
    const toast = use(ToastContext);
    const focused = useIsFocused();
    return toast && focused ? <View style={styles.slot}>{toast}</View> : null;
}

const styles = StyleSheet.create({
    slot: { position: 'absolute', left: space.md, right: space.md, bottom: space.sm },
});
