/** A bottom sheet, open for as long as it is rendered. */
import BottomSheet, {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, radius, space } from '../../theme/tokens';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Prompt from './Prompt';
import { renderSheetInput, SheetInputContext } from './sheetInput';
import { FieldScrollContext, useFieldScroll } from './useFieldScroll';
import { useSettled } from './useSettled';

interface Props {
    title: string;
    onClose(): void;
    /** Set it while the sheet shows a detail that Back should leave first. */
    onBack?(): void;
    children: ReactNode;
}

const SLIDE = { duration: 200 };
const TALLEST = 880;

function Backdrop(props: BottomSheetBackdropProps) {
    const settled = useSettled();
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <BottomSheetBackdrop
                {...props}
                accessible={false}
                accessibilityRole="none"
                appearsOnIndex={0}
                disappearsOnIndex={-1}
                opacity={0.65}
                pressBehavior={settled ? 'close' : 0}
            />
        </View>
    );
}

// The library's own handle and background are announced as sliders.
const Handle = () => <View style={styles.handle} />;
const Background = ({ style }: BottomSheetBackgroundProps) => <View style={[style, styles.background]} />;

export default function Sheet({ title, onClose, onBack, children }: Props) {
    const sheet = useRef<BottomSheet>(null);
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    // Android leaves its navigation bar out of the keyboard's height, so the sheet rises short by that much.
    const { scroller, content, fields } = useFieldScroll(insets.bottom);
    const close = () => sheet.current?.close();

    return (
        <Overlay onEscape={onBack ?? close}>
            <BottomSheet
                ref={sheet}
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel=""
                animationConfigs={SLIDE}
                enablePanDownToClose
                keyboardBlurBehavior="restore"
                topInset={insets.top + space.sm}
                // Short of the top, because the library ignores a move to the very top when the window shrinks.
                maxDynamicContentSize={Math.min(TALLEST, height - insets.top - space.md)}
                onClose={onClose}
                backdropComponent={Backdrop}
                backgroundComponent={Background}
                handleComponent={Handle}
            >
                <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={fields.reveal}>
                    <View
                        ref={content}
                        role="dialog"
                        aria-modal
                        aria-label={title}
                        style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
                    >
                        <View style={styles.head}>
                            {onBack && <IconButton icon="arrow-left" label="Go back" tone="text" onPress={onBack} />}
                            <Prompt
                                text={title}
                                variant="title"
                                maxFontSizeMultiplier={1.5}
                                style={[styles.title, !onBack && styles.inset]}
                            />
                            <IconButton icon="close" label="Close" onPress={close} />
                        </View>
                        <SheetInputContext value={renderSheetInput}>
                            <FieldScrollContext value={fields}>{children}</FieldScrollContext>
                        </SheetInputContext>
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        marginVertical: space.sm,
        borderRadius: radius.round,
        backgroundColor: colours.outline,
    },
    background: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl, backgroundColor: colours.card },
    content: { gap: space.sm, paddingHorizontal: 20 },
    head: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10 },
    title: { flex: 1 },
    inset: { marginLeft: 10 },
});
