/** The frame of every screen: a header, scrolling content, and a footer that stays above the keyboard. */
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, GUTTER, space } from '../../theme/tokens';
import IconButton from './IconButton';
import Text from './Text';
import ToastSlot from './ToastSlot';
import { FieldScrollContext, useFieldScroll } from './useFieldScroll';
import { LEAST_ROOM, usePinning } from './usePinning';

interface Props {
    title: string;
    onBack?(): void;
    /** Goes opposite the title. */
    action?: ReactNode;
    /** Stays under the header while the content scrolls. */
    top?: ReactNode;
    footer?: ReactNode;
    onRefresh?(): Promise<unknown>;
    /** Set it where the child is a list that does its own scrolling. */
    ownScroll?: boolean;
    children: ReactNode;
}

export default function Screen({ title, onBack, action, top, footer, onRefresh, ownScroll, children }: Props) {
    const insets = useSafeAreaInsets();
    const bottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
    const { headPinned, footerPinned, measure } = usePinning();
    const { scroller, content, fields } = useFieldScroll();
    const [refreshing, setRefreshing] = useState(false);

    const pull = onRefresh && (
        <RefreshControl
            refreshing={refreshing}
            tintColor={colours.accent}
            onRefresh={() => {
                setRefreshing(true);
                void onRefresh().finally(() => setRefreshing(false));
            }}
        />
    );

    const head = (
        <View onLayout={(event) => measure('head', event)}>
            <View style={[styles.header, onBack && styles.headerWithBack]}>
                <View style={styles.lead}>
                    {onBack && <IconButton icon="arrow-left" label="Go back" tone="text" onPress={onBack} />}
                    <Text role="heading" variant={onBack ? 'heading' : 'title'} maxFontSizeMultiplier={1.5}>
                        {title}
                    </Text>
                </View>
                {action && <View style={styles.actions}>{action}</View>}
            </View>
            {top && <View style={styles.top}>{top}</View>}
        </View>
    );
    // A list cannot take the head in, so there it gives up height and scrolls by itself.
    const yieldingHead = (
        <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            onLayout={() => scroller.current?.scrollToEnd({ animated: false })}
            style={styles.yielding}
        >
            {head}
        </ScrollView>
    );
    const foot = (
        <View onLayout={(event) => measure('footer', event)} style={Boolean(footer) && styles.footer}>
            {footer}
        </View>
    );

    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
            <View
                testID="screen"
                onLayout={(event) => measure('frame', event)}
                style={[styles.fill, { marginTop: insets.top, marginBottom: bottom }]}
            >
                {headPinned ? head : ownScroll && yieldingHead}
                <View style={[styles.fill, ownScroll && footerPinned && styles.list]}>
                    {ownScroll ? (
                        children
                    ) : (
                        <ScrollView
                            ref={scroller}
                            tabIndex={0}
                            keyboardShouldPersistTaps="handled"
                            refreshControl={pull}
                            onLayout={fields.reveal}
                            contentContainerStyle={styles.grow}
                        >
                            <View ref={content} onLayout={fields.reveal} style={styles.grow}>
                                {!headPinned && head}
                                <View style={styles.content}>
                                    <FieldScrollContext value={fields}>{children}</FieldScrollContext>
                                </View>
                                {!footerPinned && foot}
                            </View>
                        </ScrollView>
                    )}
                    <ToastSlot />
                </View>
                {(footerPinned || ownScroll) && foot}
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colours.page },
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    yielding: { flexGrow: 0 },
    list: { minHeight: LEAST_ROOM },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'flex-end',
        minHeight: 60,
        paddingVertical: space.sm,
        paddingHorizontal: space.md,
    },
    headerWithBack: { paddingLeft: space.xs },
    lead: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
    actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
    top: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
    content: { flexGrow: 1, gap: GUTTER, paddingHorizontal: space.md, paddingBottom: space.md },
    footer: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
});
