/** A signed-in player's screens: the first-run steps, then a stack over the five tabs. */
import { useProfile } from '../hooks/usePlayer';
import BodyMapScreen from '../screens/BodyMapScreen';
import ChangePasswordScreen from '../screens/ChangePasswordScreen';
import ConsensusScreen from '../screens/ConsensusScreen';
import HealthPermissionScreen from '../screens/HealthPermissionScreen';
import HealthScreen from '../screens/HealthScreen';
import LogNightScreen from '../screens/LogNightScreen';
import MedicalScreen from '../screens/MedicalScreen';
import PainScreen from '../screens/PainScreen';
import PerformanceScreen from '../screens/PerformanceScreen';
import RecoveryScreen from '../screens/RecoveryScreen';
import SessionScreen from '../screens/SessionScreen';
import ClubCodeScreen from '../screens/team/ClubCodeScreen';
import ClubScreen from '../screens/team/ClubScreen';
import ClubSetupScreen from '../screens/team/ClubSetupScreen';
import ClubSharingScreen from '../screens/team/ClubSharingScreen';
import ReviewScreen from '../screens/team/ReviewScreen';
import { Stack, stackProps } from './stack';
import TabNavigator from './TabNavigator';

export default function PlayerNavigator() {
    const { profile, known } = useProfile();
    if (known && profile.setup !== 'done') {
        return (
            <Stack.Navigator {...stackProps}>
                {profile.setup === 'health' ? (
                    <Stack.Screen name="HealthPermission" component={HealthPermissionScreen} />
                ) : (
                    <Stack.Screen name="ClubSetup" component={ClubSetupScreen} />
                )}
            </Stack.Navigator>
        );
    }

    return (
        <Stack.Navigator {...stackProps}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Health" component={HealthScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
            <Stack.Screen name="BodyMap" component={BodyMapScreen} />
            <Stack.Screen name="Pain" component={PainScreen} />
            <Stack.Screen name="LogNight" component={LogNightScreen} />
            <Stack.Screen name="Session" component={SessionScreen} />

            <Stack.Screen name="ClubCode" component={ClubCodeScreen} />
            <Stack.Screen name="ClubSharing" component={ClubSharingScreen} />
            <Stack.Screen name="Club" component={ClubScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />

            <Stack.Screen name="Performance" component={PerformanceScreen} />
            <Stack.Screen name="Medical" component={MedicalScreen} />
            <Stack.Screen name="Recovery" component={RecoveryScreen} />
            <Stack.Screen name="Consensus" component={ConsensusScreen} />
        </Stack.Navigator>
    );
}
