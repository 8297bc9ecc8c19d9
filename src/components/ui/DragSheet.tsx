/** A tall sheet that is dragged away. It is slow to build and to start moving, so it waits in place, unseen. */
import BottomSheet, {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ComponentProps, createContext, use, useCallback, useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colours, radius, space } from '../../theme/tokens';
import Overlay from './Overlay';
import { ShownContext } from './Prompt';
import Rising, { RISE_HEIGHT } from './Rising';
import SheetContent, { type SheetProps, sheetSurface } from './SheetContent';
import Shield from './Shield';

const SLIDE = { duration: 200 };
const AT_ONCE = { duration: 1 };
const TALLEST = 880;

function Backdrop(props: BottomSheetBackdropProps) {
    return (
        <View aria-hidden style={styles.backdrop}>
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

/** Opens the sheet. It is a context so that opening does not draw the sheet again. */
export const OpenContext = createContext(false);

const OverlayWhileOpen = (props: ComponentProps<typeof Overlay>) => <Overlay {...props} waiting={!use(OpenContext)} />;

function Arrival({ onChange }: { onChange(shown: boolean): void }) {
    const shown = use(ShownContext);
    useEffect(() => onChange(shown), [onChange, shown]);
    return shown && <Shield />;
}

export default function DragSheet({ onClose, ...content }: SheetProps) {
    const sheet = useRef<BottomSheet>(null);
    const scroller = useRef<ScrollView>(null);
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

    // It goes back up out of sight. A drag that was still under way can undo that, so showing it asks again.
    const putBack = useCallback((shown: boolean) => {
        if (!shown) scroller.current?.scrollTo({ y: 0, animated: false });
        sheet.current?.expand(shown ? SLIDE : AT_ONCE);
    }, []);

    return (
        <OverlayWhileOpen onEscape={content.onBack ?? close}>
            <Rising style={StyleSheet.absoluteFill}>
                <BottomSheet
                    ref={sheet}
                    animateOnMount={false}
                    accessible={false}
                    accessibilityRole="none"
                    accessibilityLabel=""
                    animationConfigs={SLIDE}
                    enablePanDownToClose
                    topInset={top + space.sm}
                    // Short of the top, because the library ignores a move to the very top when the window shrinks.
                    maxDynamicContentSize={Math.min(TALLEST, height - top - space.md)}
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
            </Rising>
            <Arrival onChange={putBack} />
        </OverlayWhileOpen>
    );
}

const styles = StyleSheet.create({
    backdrop: { position: 'absolute', top: -RISE_HEIGHT, right: 0, bottom: 0, left: 0 },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        marginVertical: space.sm,
        borderRadius: radius.round,
        backgroundColor: colours.outline,
    },
});
