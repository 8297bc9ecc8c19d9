/** A style for words in a wrapping row: they take a line of their own once large text needs it. */
import { PixelRatio, type ViewStyle } from 'react-native';

/** `least` is the width that they need at the usual text size. */
export function roomForWords(least: number): ViewStyle {
    // A browser reports no text size, but reads this `minWidth` as the longest word.
    return { flexGrow: 1, flexBasis: least * PixelRatio.getFontScale(), minWidth: 'auto', maxWidth: '100%' };
}
