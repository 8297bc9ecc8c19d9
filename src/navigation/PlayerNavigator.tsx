/** A signed-in player's screens: the first-run steps, then a stack over the five tabs. */
import BodyMapScreen from '../screens/BodyMapScreen';
import LogNightScreen from '../screens/LogNightScreen';
import PainScreen from '../screens/PainScreen';
import RecoveryScreen from '../screens/RecoveryScreen';
import SessionScreen from '../screens/SessionScreen';
import { Stack, stackProps } from './stack';
import TabNavigator from './TabNavigator';

export default function PlayerNavigator() {
    return (
        <Stack.Navigator {...stackProps}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="BodyMap" component={BodyMapScreen} />
            <Stack.Screen name="Pain" component={PainScreen} />
            <Stack.Screen name="LogNight" component={LogNightScreen} />
            <Stack.Screen name="Session" component={SessionScreen} />

            <Stack.Screen name="Recovery" component={RecoveryScreen} />
        </Stack.Navigator>
    );
}
