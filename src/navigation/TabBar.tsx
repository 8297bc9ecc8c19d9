/** The tab bar: the page's colour under a gradient rule. */
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import FixedText from '../components/ui/FixedText';
import Icon from '../components/ui/Icon';
import Touchable from '../components/ui/Touchable';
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
                    const chosen = index === state.index;
                    const tone = chosen ? 'accent' : 'soft';
                    return (
                        <Touchable
                            key={key}
                            role="tab"
                            aria-label={name}
                            aria-selected={chosen}
                            onPress={() => navigation.navigate(name)}
                            style={styles.tab}
                        >
                            <Icon name={ICONS[name as keyof TabRoutes]} tone={tone} />
                            <FixedText text={name} variant="tag" tone={tone} largest={1.2} />
                        </Touchable>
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
});
