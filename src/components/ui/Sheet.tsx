/** A sheet for a quick answer, open for as long as it is rendered. It stays above the keyboard. */
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, space } from '../../theme/tokens';
import Overlay from './Overlay';
import Rising from './Rising';
import SheetContent, { type SheetProps, sheetSurface } from './SheetContent';
import { FieldScrollContext, useFieldScroll } from './useFieldScroll';
import { useSettled } from './useSettled';

function Backdrop({ onPress }: { onPress(): void }) {
    const settled = useSettled();
    return <Pressable aria-hidden tabIndex={-1} onPress={() => settled && onPress()} style={styles.backdrop} />;
}

export default function Sheet(props: Omit<SheetProps, 'onBack'>) {
    const insets = useSafeAreaInsets();
    const { scroller, content, fields } = useFieldScroll();

    return (
        <Overlay onEscape={props.onClose}>
            <Backdrop onPress={props.onClose} />
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-insets.bottom}
                style={[styles.frame, { paddingTop: insets.top + space.md }]}
            >
                <Rising style={[sheetSurface, styles.sheet]}>
                    <ScrollView
                        ref={scroller}
                        alwaysBounceVertical={false}
                        keyboardShouldPersistTaps="handled"
                        onLayout={fields.reveal}
                    >
                        <FieldScrollContext value={fields}>
                            <SheetContent ref={content} {...props} />
                        </FieldScrollContext>
                    </ScrollView>
                </Rising>
            </KeyboardAvoidingView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    backdrop: { position: 'absolute', inset: 0, backgroundColor: colours.backdrop },
    frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    sheet: { flexShrink: 1, paddingTop: space.md },
});
