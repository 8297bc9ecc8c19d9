/** A field and the button under it, which are kept above the keyboard together. */
import { createContext, type ReactNode, type RefObject, use, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../theme/tokens';
import { FieldScrollContext } from './useFieldScroll';

export const FieldGroupContext = createContext<RefObject<View | null> | undefined>(undefined);

export default function FieldGroup({ children }: { children: ReactNode }) {
    const group = useRef<View>(null);
    return (
        <View ref={group} onLayout={use(FieldScrollContext)?.reveal} style={styles.group}>
            <FieldGroupContext value={group}>{children}</FieldGroupContext>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: GUTTER },
});
