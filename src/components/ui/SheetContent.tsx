/** The inside of a sheet: a dialog with a title and a way out. */
import { type ReactNode, type Ref, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, radius, space } from '../../theme/tokens';
import IconButton from './IconButton';
import Prompt, { ShownContext } from './Prompt';

export interface SheetProps {
    title: string;
    onClose(): void;
    /** Set it while the sheet shows a detail that Back should leave first. */
    onBack?(): void;
    children: ReactNode;
}

export default function SheetContent({ ref, title, onClose, onBack, children }: SheetProps & { ref?: Ref<View> }) {
    const paddingBottom = useSafeAreaInsets().bottom + space.lg;
    const shown = use(ShownContext);
    return (
        <View
            ref={ref}
            role="dialog"
            aria-modal={shown || undefined}
            aria-label={title}
            style={[styles.content, { paddingBottom }]}
        >
            <View style={styles.head}>
                {onBack && <IconButton icon="arrow-left" label="Go back" tone="text" onPress={onBack} />}
                <Prompt
                    text={title}
                    variant="title"
                    maxFontSizeMultiplier={1.5}
                    style={[styles.title, !onBack && styles.inset]}
                />
                <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    surface: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl, backgroundColor: colours.card },
    content: { gap: space.sm, paddingHorizontal: 20 },
    head: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10 },
    title: { flex: 1 },
    inset: { marginLeft: 10 },
});

export const sheetSurface = styles.surface;
