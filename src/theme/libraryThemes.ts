/** Paper's and React Navigation's themes, made from our tokens. */
import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colours, fonts } from './tokens';

export const paperTheme: MD3Theme = {
    ...MD3DarkTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
        ...MD3DarkTheme.colors,
        primary: colours.accent,
        onPrimary: colours.page,
        primaryContainer: colours.control,
        onPrimaryContainer: colours.text,
        background: colours.page,
        onBackground: colours.text,
        surface: colours.card,
        onSurface: colours.text,
        surfaceVariant: colours.control,
        onSurfaceVariant: colours.soft,
        outline: colours.outline,
        error: colours.amber,
        inverseSurface: colours.text,
        inverseOnSurface: colours.page,
        inversePrimary: colours.page,
        backdrop: '#00000099',
        elevation: {
            ...MD3DarkTheme.colors.elevation,
            level1: colours.card,
            level2: colours.card,
            level3: colours.card,
        },
    },
};

export const navigationTheme: Theme = {
    ...DarkTheme,
    colors: {
        ...DarkTheme.colors,
        primary: colours.accent,
        background: colours.page,
        card: colours.page,
        text: colours.text,
    },
};
