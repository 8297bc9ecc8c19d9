/** The frame of every screen: a header, scrolling content, and a footer that stays above the keyboard. */
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, GUTTER, space } from '../../theme/tokens';
import IconButton from './IconButton';
import Text from './Text';
import ToastSlot from './ToastSlot';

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
    const overTabs = use(BottomTabBarHeightContext) !== undefined;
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

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
            <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: overTabs ? 0 : insets.bottom }]}>
                <View style={[styles.header, onBack && styles.headerWithBack]}>
                    <View style={styles.lead}>
                        {onBack && <IconButton icon="arrow-left" label="Go back" tone="text" onPress={onBack} />}
                        <Text role="heading" variant={onBack ? 'heading' : 'title'} maxFontSizeMultiplier={1.5}>
                            {title}
                        </Text>
                    </View>
                    {action}
                </View>
                {top && <View style={styles.top}>{top}</View>}
                <View style={styles.fill}>
                    {ownScroll ? (
                        children
                    ) : (
                        <ScrollView
                            tabIndex={0}
                            keyboardShouldPersistTaps="handled"
                            refreshControl={pull}
                            contentContainerStyle={styles.content}
                        >
                            {children}
                        </ScrollView>
                    )}
                    <ToastSlot />
                </View>
                {footer && <View style={styles.footer}>{footer}</View>}
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colours.page },
    fill: { flex: 1 },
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
    top: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
    content: { flexGrow: 1, gap: GUTTER, paddingHorizontal: space.md, paddingBottom: space.md },
    footer: { gap: space.xs, paddingTop: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
});
