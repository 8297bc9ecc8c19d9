/** An icon in a well, a title over a detail, and whatever goes at the end. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../models/icon';
import { colours, GUTTER, radius, space, type Tone } from '../../theme/tokens';
import Icon from './Icon';
import { roomForWords } from './roomForWords';
import Text from './Text';

export interface LineProps {
    icon?: IconName;
    /** The icon's colour. */
    tone?: Tone;
    title: string;
    detail?: string;
    end?: ReactNode;
}

export default function Line({ icon, tone = 'text', title, detail, end }: LineProps) {
    return (
        <View style={styles.line}>
            {icon && (
                <View style={styles.well}>
                    <Icon name={icon} size={20} tone={tone} />
                </View>
            )}
            <View style={styles.content}>
                <View style={styles.words}>
                    <Text variant="strong">{title}</Text>
                    {detail ? <Text variant="detail">{detail}</Text> : null}
                </View>
                {end && <View style={styles.end}>{end}</View>}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
    well: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colours.control },
    content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    words: roomForWords(100),
    end: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginLeft: 'auto', maxWidth: '100%' },
});
