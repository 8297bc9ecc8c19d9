/** Loads the typeface and themes Paper. Draws nothing, so the splash stays up, until the typeface is in. */
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import type { IconName } from '../../models/icon';
import { paperTheme } from '../../theme/libraryThemes';
import Icon from './Icon';

const FACES = { PlusJakartaSans_400Regular, PlusJakartaSans_600SemiBold, PlusJakartaSans_700Bold };

const settings = {
    icon: ({ name, size }: { name: string; size: number }) => <Icon name={name as IconName} size={size} />,
};

export default function LookProvider({ children }: { children: ReactNode }) {
    const [loaded, failure] = useFonts(FACES);
    return (
        <PaperProvider theme={paperTheme} settings={settings}>
            {loaded || failure ? children : null}
        </PaperProvider>
    );
}
