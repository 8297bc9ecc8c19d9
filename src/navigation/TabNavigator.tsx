/** The five tabs. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useAfterLaunch } from '../components/ui/useAfterLaunch';
import { useReminderTaps } from '../hooks/useWindDown';
import type { ScreenProps, TabRoutes } from '../models/routes';
import HomeScreen from '../screens/HomeScreen';
import MoreScreen from '../screens/MoreScreen';
import StaffScreen from '../screens/StaffScreen';
import TrainingScreen from '../screens/TrainingScreen';
import TeamScreen from '../screens/team/TeamScreen';
import { stackProps } from './stack';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export default function TabNavigator({ navigation }: ScreenProps<'Tabs'>) {
    useReminderTaps(() => navigation.navigate('Recovery'));
    const screenOptions = { ...stackProps.screenOptions, lazy: !useAfterLaunch(800) };

    return (
        <Tabs.Navigator {...stackProps} screenOptions={screenOptions} tabBar={(props) => <TabBar {...props} />}>
            <Tabs.Screen name="Home" component={HomeScreen} />
            <Tabs.Screen name="Staff" component={StaffScreen} />
            <Tabs.Screen name="Training" component={TrainingScreen} />
            <Tabs.Screen name="Team" component={TeamScreen} />
            <Tabs.Screen name="More" component={MoreScreen} />
        </Tabs.Navigator>
    );
}
