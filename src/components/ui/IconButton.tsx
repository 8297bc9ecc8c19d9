/** A button that is only a glyph. */
import { StyleSheet } from 'react-native';

import type { IconName } from '../../models/icon';
import { radius, TARGET, type Tone } from '../../theme/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
    icon: IconName;
    label: string;
    onPress(): void;
    tone?: Tone;
    disabled?: boolean;
}

export default function IconButton({ icon, label, onPress, tone, disabled }: Props) {
    return (
        <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
            <Icon name={icon} tone={tone} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: TARGET, height: TARGET, alignItems: 'center', borderRadius: radius.round },
});
