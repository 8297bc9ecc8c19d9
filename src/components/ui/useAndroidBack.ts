/** Takes Android's Back for as long as the component is mounted. The latest to mount gets it. */
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useAndroidBack(onBack: () => void): void {
    const goBack = useEffectEvent(onBack);
    useEffect(() => {
        if (Platform.OS === 'web') return;
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
            goBack();
            return true;
        });
        return () => back.remove();
    }, []);
}
