/** All that a club sees of a player who shares, and what it never sees. */
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

const LINES = [
    ['account-outline', 'Your name'],
    ['speedometer', 'Each day’s score and its factors’ points'],
    ['human', 'Marked spots, how they feel and how badly'],
    ['flag-outline', 'Slow-recovery and physio flags'],
    ['chart-bar', 'Your weekly training load'],
    ['message-outline', 'Your bookings, messages and when you read theirs'],
    ['lock-outline', 'Never your notes, or your sleep and heart readings'],
] as const;

export default function SharedList({ label }: { label: string }) {
    return (
        <Card label={label}>
            {LINES.map(([icon, text]) => (
                <View key={icon} style={styles.line}>
                    <Icon name={icon} size={20} tone={icon === 'lock-outline' ? 'accent' : 'soft'} />
                    <Text variant="control">{text}</Text>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', gap: space.sm },
});
