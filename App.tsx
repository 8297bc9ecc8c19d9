/** Limberday: providers only. An entry point hands in the device's services. */
import { onlineManager } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import Boundary from './src/components/ui/Boundary';
import LookProvider from './src/components/ui/LookProvider';
import { AppContext, createAppStores } from './src/hooks/useApp';
import type { Services } from './src/models/services';
import RootNavigator from './src/navigation/RootNavigator';

interface Props {
    services: Services;
    /** Called once there is something to show in place of the splash. */
    onReady?(): void;
}

export default function App({ services, onReady }: Props) {
    const [stores] = useState(() => createAppStores(services));

    useEffect(() => {
        onlineManager.setEventListener(services.watchConnection);
        void stores.account.getState().start();
    }, [services, stores]);

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar style="light" />
                <AppContext value={stores}>
                    <LookProvider>
                        <Boundary onError={onReady}>
                            <RootNavigator onReady={onReady} />
                        </Boundary>
                    </LookProvider>
                </AppContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
