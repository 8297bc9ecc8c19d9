/** Draws sheets and dialogs over its children, which screen readers and keyboards cannot reach meanwhile. */
import { createContext, type ReactNode, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Takes 1 as an overlay opens and -1 as it closes. */
export const CoverContext = createContext<(change: 1 | -1) => void>(() => {});

export default function OverlayHost({ children }: { children: ReactNode }) {
    const [open, count] = useReducer((total: number, change: number) => total + change, 0);
    // Phones go by the first, and a browser's Tab key by the second.
    const hidden = { 'aria-hidden': open > 0, inert: open > 0 };

    return (
        <CoverContext value={count}>
            <Portal.Host>
                <View {...hidden} collapsable={false} style={styles.fill}>
                    {children}
                </View>
            </Portal.Host>
        </CoverContext>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
