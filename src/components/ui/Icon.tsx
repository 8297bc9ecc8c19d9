/** A decorative glyph, hidden from screen readers. */
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

import type { IconName } from '../../models/icon';
import { colours, type Tone } from '../../theme/tokens';

interface Props {
    name: IconName;
    size?: number;
    tone?: Tone;
}

export default function Icon({ name, size = 24, tone = 'soft' }: Props) {
    return (
        <View aria-hidden style={{ width: size, height: size }}>
            <MaterialCommunityIcons name={name} size={size} color={colours[tone]} />
        </View>
    );
}
