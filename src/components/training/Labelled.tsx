/** A picker with a label and an error, to match the text fields beside it. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import Problem from '../ui/Problem';
import Text from '../ui/Text';

interface Props {
    label: string;
    problem: string | undefined;
    children: ReactNode;
}

export default function Labelled({ label, problem, children }: Props) {
    return (
        <View style={styles.labelled}>
            <Text variant="control">{label}</Text>
            <Problem message={problem} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    labelled: { gap: space.sm },
});
