/** A tall sheet that is dragged away. It is slow to build, so it is rendered closed, ahead of its tap. */
import BottomSheet, {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colours, radius, space } from '../../theme/tokens';
import Overlay from './Overlay';
import SheetContent, { type SheetProps, sheetSurface } from './SheetContent';
import Shield from './Shield';

const SLIDE = { duration: 200 };
const TALLEST = 880;
const ASK_AGAIN_MS = 50;

function Backdrop(props: BottomSheetBackdropProps) {
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <BottomSheetBackdrop
                {...props}
                accessible={false}
                accessibilityRole="none"
                appearsOnIndex={0}
                disappearsOnIndex={-1}
                opacity={0.65}
            />
        </View>
    );
}

// The library's own handle and background are announced as sliders.
const Handle = () => <View style={styles.handle} />;
const Background = ({ style }: BottomSheetBackgroundProps) => <View style={[style, sheetSurface]} />;

export default function DragSheet({ open, onClose, ...content }: SheetProps & { open: boolean }) {
    const sheet = useRef<BottomSheet>(null);
    const scroller = useRef<ScrollView>(null);
    const asking = useRef<ReturnType<typeof setInterval>>(undefined);
    const { top } = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const close = () => sheet.current?.close();

    // The library's own onClose is not called when the sheet is dragged right off the screen.
    const position = useSharedValue(-1);
    useAnimatedReaction(
        () => position.get() <= -1,
        (gone, wasGone) => {
            if (gone && wasGone === false) scheduleOnRN(onClose);
        },
    );

    useEffect(() => {
        if (!open) {
            scroller.current?.scrollTo({ y: 0, animated: false });
            return close();
        }
        // The library ignores this until it has measured itself.
        const expand = () => sheet.current?.expand();
        asking.current = setInterval(expand, ASK_AGAIN_MS);
        expand();
        return () => clearInterval(asking.current);
    }, [open]);

    return (
        <Overlay waiting={!open} onEscape={content.onBack ?? close}>
            <BottomSheet
                ref={sheet}
                index={-1}
                animateOnMount={false}
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel=""
                animationConfigs={SLIDE}
                enablePanDownToClose
                topInset={top + space.sm}
                // Short of the top, because the library ignores a move to the very top when the window shrinks.
                maxDynamicContentSize={Math.min(TALLEST, height - top - space.md)}
                onAnimate={(_, to) => to === 0 && clearInterval(asking.current)}
                onChange={(at) => at === 0 && clearInterval(asking.current)}
                animatedIndex={position}
                onClose={onClose}
                backdropComponent={Backdrop}
                backgroundComponent={Background}
                handleComponent={Handle}
            >
                <BottomSheetScrollView ref={scroller}>
                    <SheetContent {...content} onClose={close} />
                </BottomSheetScrollView>
            </BottomSheet>
            {open && <Shield />}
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
});
