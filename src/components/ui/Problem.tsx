/** What went wrong, beside the thing that it went wrong with. Draws nothing without a message. */
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';

export default function Problem({ message }: { message: string | undefined }) {
    // VoiceOver has no live regions.
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
    if (!message) return null;
    return (
        <View role="alert" style={styles.problem}>
            <Icon name="alert-circle-outline" size={20} tone="amber" />
            <Text variant="detail" tone="amber">
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    problem: { flexDirection: 'row', gap: space.sm },
});
