/** One large answer among a few. */
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colours, radius, space } from '../../theme/tokens';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
    label: string;
    detail?: string;
    /** Leave it out where the tap acts at once and nothing stays chosen. */
    chosen?: boolean;
    disabled?: boolean;
    onPress(): void;
    style?: StyleProp<ViewStyle>;
}

export default function Tile({ label, detail, chosen, disabled, onPress, style }: Props) {
    return (
        <Touchable
            role={chosen === undefined ? 'button' : 'radio'}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onPress()}
            style={[styles.tile, chosen && styles.chosen, style]}
        >
            <Text variant="subheading" tone={chosen ? 'page' : 'text'} centred>
                {label}
            </Text>
            {detail !== undefined && (
                <Text variant="detail" tone={chosen ? 'page' : 'soft'} centred>
                    {detail}
                </Text>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: { minHeight: 56, paddingVertical: space.md, borderRadius: radius.lg, backgroundColor: colours.control },
    chosen: { backgroundColor: colours.accent },
});
