/** A bottom sheet, open for as long as it is rendered. */
import BottomSheet, {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, radius, space } from '../../theme/tokens';
import IconButton from './IconButton';
import { renderSheetInput, SheetInputContext } from './sheetInput';
import Text from './Text';
import { useSettled } from './useSettled';

interface Props {
    title: string;
    onClose(): void;
    /** Set it while the sheet shows a detail that Back should leave first. */
    onBack?(): void;
    children: ReactNode;
}

const SLIDE = { duration: 200 };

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

    useEffect(() => {
        if (Platform.OS !== 'android') return;
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
            if (onBack) onBack();
            else sheet.current?.close();
            return true;
        });
        return () => back.remove();
    }, [onBack]);

    return (
        <Portal>
            <BottomSheet
                ref={sheet}
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel=""
                animationConfigs={SLIDE}
                enablePanDownToClose
                keyboardBlurBehavior="restore"
                topInset={insets.top + space.md}
                onClose={onClose}
                backdropComponent={Backdrop}
                backgroundComponent={Background}
                handleComponent={Handle}
            >
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                    <View
                        role="dialog"
                        aria-modal
                        aria-label={title}
                        style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
                    >
                        <View style={styles.head}>
                            {onBack && <IconButton icon="arrow-left" label="Go back" tone="text" onPress={onBack} />}
                            <Text
                                role="heading"
                                variant="title"
                                maxFontSizeMultiplier={1.5}
                                style={[styles.title, !onBack && styles.inset]}
                            >
                                {title}
                            </Text>
                            <IconButton icon="close" label="Close" onPress={() => sheet.current?.close()} />
                        </View>
                        <SheetInputContext value={renderSheetInput}>{children}</SheetInputContext>
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </Portal>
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
