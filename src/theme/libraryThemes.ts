/** Paper's and React Navigation's themes, made from our tokens. */
import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import { colours, fonts } from './tokens';

// Not spread from MD3DarkTheme: Paper's Babel plugin cannot split that import, so it bundles every Paper component.
export const paperTheme: Pick<MD3Theme, 'dark' | 'fonts' | 'colors'> = {
    dark: true,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
        primary: colours.accent,
        onPrimary: colours.page,
        primaryContainer: colours.control,
        onPrimaryContainer: colours.text,
        secondary: colours.soft,
        onSecondary: colours.page,
        secondaryContainer: colours.control,
        onSecondaryContainer: colours.text,
        tertiary: colours.soft,
        onTertiary: colours.page,
        tertiaryContainer: colours.control,
        onTertiaryContainer: colours.text,
        error: colours.amber,
        onError: colours.page,
        errorContainer: colours.control,
        onErrorContainer: colours.amber,
        background: colours.page,
        onBackground: colours.text,
        surface: colours.card,
        onSurface: colours.text,
        surfaceVariant: colours.control,
        onSurfaceVariant: colours.soft,
        surfaceDisabled: `${colours.text}1F`,
        onSurfaceDisabled: `${colours.text}61`,
        outline: colours.outline,
        outlineVariant: colours.border,
        inverseSurface: colours.text,
        inverseOnSurface: colours.page,
        inversePrimary: colours.page,
        shadow: '#000000',
        scrim: '#000000',
        backdrop: colours.backdrop,
        elevation: {
            level0: 'transparent',
            level1: colours.card,
            level2: colours.card,
            level3: colours.card,
            level4: colours.control,
            level5: colours.control,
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
