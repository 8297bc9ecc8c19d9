/** Chooses between the signed-in player's screens and the ones that come before or after an account. */
import { NavigationContainer } from '@react-navigation/native';

import OverlayHost from '../components/ui/OverlayHost';
import { useAccount } from '../hooks/useApp';
import { useRunningClock } from '../hooks/useClock';
import { PlayerContext } from '../hooks/usePlayer';
import DeletingScreen from '../screens/DeletingScreen';
import ResetPasswordScreen from '../screens/ResetPasswordScreen';
import SignInScreen from '../screens/SignInScreen';
import StartFailedScreen from '../screens/StartFailedScreen';
import { navigationTheme } from '../theme/libraryThemes';
import PlayerNavigator from './PlayerNavigator';
import PlayerProviders from './PlayerProviders';
import { Stack, stackProps } from './stack';
import ToastProvider from './ToastProvider';

export default function RootNavigator({ onReady }: { onReady?(): void }) {
    const { stage } = useAccount();
    useRunningClock();
    if (stage.name === 'starting') return null;

    return (
        <ToastProvider>
            <NavigationContainer
                key={stage.name}
                theme={navigationTheme}
                documentTitle={{ enabled: false }}
                onReady={onReady}
            >
                {stage.name === 'signedIn' ? (
                    <PlayerContext value={stage.player}>
                        <PlayerProviders>
                            <PlayerNavigator />
                        </PlayerProviders>
                    </PlayerContext>
                ) : (
                    <OverlayHost>
                        <Stack.Navigator {...stackProps}>
                            {stage.name === 'failed' && (
                                <Stack.Screen name="StartFailed" component={StartFailedScreen} />
                            )}
                            {stage.name === 'deleting' && <Stack.Screen name="Deleting" component={DeletingScreen} />}
                            <Stack.Screen name="SignIn" component={SignInScreen} />
                            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
                        </Stack.Navigator>
                    </OverlayHost>
                )}
            </NavigationContainer>
        </ToastProvider>
    );
}
