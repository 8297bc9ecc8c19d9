/** Lets a field inside a sheet use the sheet's own input, which lifts the sheet clear of a phone's keyboard. */
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext } from 'react';
import { Platform, type TextInputProps as NativeProps } from 'react-native';
import type { TextInputProps } from 'react-native-paper';

export const SheetInputContext = createContext<TextInputProps['render']>(undefined);

// In a browser that input throws on blur, and there is no keyboard to clear.
export const renderSheetInput =
    Platform.OS === 'web' ? undefined : (props: NativeProps) => <BottomSheetTextInput {...props} />;
