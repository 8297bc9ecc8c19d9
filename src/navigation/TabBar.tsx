/** The tab bar: the page's colour under a gradient rule. */
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import FixedText from '../components/ui/FixedText';
import Icon from '../components/ui/Icon';
import Touchable from '../components/ui/Touchable';
import UnreadDot, { unreadName } from '../components/ui/UnreadDot';
import { useAfterLaunch } from '../components/ui/useAfterLaunch';
import { useUnread } from '../hooks/useThread';
import type { IconName } from '../models/icon';
import type { TabRoutes } from '../models/routes';
import { colours, space } from '../theme/tokens';

const ICONS: Record<keyof TabRoutes, IconName> = {
    Home: 'home-variant',
    Staff: 'account-group',
    Training: 'chart-bar',
    Team: 'shield-half-full',
    More: 'dots-horizontal',
};

interface TabProps {
    name: keyof TabRoutes;
    chosen: boolean;
    unread?: boolean;
    onPick(name: string): void;
}

const Tab = memo(function Tab({ name, chosen, unread, onPick }: TabProps) {
    const tone = chosen ? 'accent' : 'soft';
    return (
        <Touchable
            role="tab"
            aria-label={unread ? unreadName(name) : name}
            aria-selected={chosen}
            onPress={() => onPick(name)}
            style={styles.tab}
        >
            <Icon name={ICONS[name]} tone={tone} />
            <FixedText text={name} variant="tag" tone={tone} largest={1.2} />
            {unread && <UnreadDot style={styles.dot} />}
        </Touchable>
    );
});

/** A component of its own, so that a message redraws no other tab. */
function TeamTab(props: TabProps) {
    const launched = useAfterLaunch(800);
    return <Tab {...props} unread={useUnread(launched)} />;
}

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    return (
        <View testID="tab bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <LinearGradient
                colors={[colours.accent, `${colours.accent}33`, colours.accent]}
                start={[0, 0]}
                end={[1, 0]}
                style={styles.rule}
            />
            <View role="tablist" style={styles.tabs}>
                {state.routes.map(({ key, name }, index) => {
                    const Item = name === 'Team' ? TeamTab : Tab;
                    return (
                        <Item
                            key={key}
                            name={name as keyof TabRoutes}
                            chosen={index === state.index}
                            onPick={navigation.navigate}
                        />
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { backgroundColor: colours.page },
    rule: { height: 2 },
    tabs: { flexDirection: 'row' },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
    dot: { top: 6, left: '50%', marginLeft: 11 },
});
