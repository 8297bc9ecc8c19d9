/** Related rows or controls under grey capitals. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '../../theme/tokens';
import Text from './Text';

interface Props {
    title: string;
    tone?: Tone;
    children: ReactNode;
}

export default function Section({ title, tone, children }: Props) {
    return (
        <View style={styles.section}>
            <Text role="heading" variant="label" tone={tone}>
                {title}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: space.sm, marginTop: space.sm },
});
