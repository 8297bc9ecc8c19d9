/** A decorative glyph, hidden from screen readers. */
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { ICONS, type IconName } from '../../models/icon';
import { colours, type Tone } from '../../theme/tokens';

interface Props {
    name: IconName;
    size?: number;
    tone?: Tone;
}

export default memo(function Icon({ name, size = 24, tone = 'soft' }: Props) {
    const drawing = `<svg viewBox="0 0 24 24">${ICONS[name].body}</svg>`;
    return <SvgXml aria-hidden xml={drawing} width={size} height={size} color={colours[tone]} style={styles.icon} />;
});

const styles = StyleSheet.create({
    icon: { flexShrink: 0, pointerEvents: 'none' },
});
