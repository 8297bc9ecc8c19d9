/** A tick box whose whole line can be tapped. */
import { StyleSheet } from 'react-native';

import { colours, GUTTER, radius, space, type Tone } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

interface Props {
    label: string;
    /** For screen readers, where the label alone does not say what it acts on. */
    spoken?: string;
    tone: Tone;
    ticked: boolean;
    disabled?: boolean;
    onChange(ticked: boolean): void;
}

export default function Tick({ label, spoken, tone, ticked, disabled, onChange }: Props) {
    return (
        <Touchable
            role="checkbox"
            aria-checked={ticked}
            aria-label={spoken ?? label}
            disabled={disabled}
            onPress={() => onChange(!ticked)}
            style={styles.tick}
        >
            <Icon name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'} tone={ticked ? tone : 'soft'} />
            <Text variant="detail" tone="text">
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tick: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-start',
        gap: space.sm,
        paddingVertical: space.sm,
        paddingHorizontal: GUTTER,
        borderRadius: radius.md,
        backgroundColor: colours.control,
    },
});
