/** Tonight's wind-down time and how it was reached. */
import { StyleSheet, View } from 'react-native';

import { isDaytime, SETTLE_MINUTES, type WindDown } from '../../rules/windDown';
import { colours, radius, space } from '../../theme/tokens';
import { clockText } from '../../utils/format';
import { durationOf } from '../../utils/words';
import Card from '../ui/Card';
import Ends from '../ui/Ends';
import FixedText from '../ui/FixedText';
import Text from '../ui/Text';

function sleepWords({ basis, sleepMinutes }: WindDown): string {
    const length = durationOf(sleepMinutes);
    if (basis === 'assumed') return `${sleepMinutes / 60} hours of sleep, assumed until your own usual is known.`;
    const usual = `your usual ${length} of sleep.`;
    return basis === 'usual'
        ? usual
        : `${usual} That is short: most adults need 7 hours or more, so start earlier if you can.`;
}

export default function WindDownCard({ windDown }: { windDown: WindDown }) {
    const time = clockText(windDown.time);
    return (
        <Card label={isDaytime(windDown.time) ? 'Your next wind-down' : 'Tonight’s wind-down'} tone="recovery">
            <View accessible role="img" aria-label={time} style={styles.time}>
                <FixedText flush text={time} variant="hero" />
            </View>
            <Text variant="detail">
                {SETTLE_MINUTES} minutes to settle, then {sleepWords(windDown)}
            </Text>
            <View style={styles.night}>
                <View style={[styles.span, { flex: SETTLE_MINUTES }]} />
                <View style={[styles.span, styles.asleep, { flex: windDown.sleepMinutes }]} />
            </View>
            <Ends>
                <Text variant="detail">Asleep {clockText(windDown.asleepAt)}</Text>
                <Text variant="detail">Wake {clockText(windDown.wakeTime)}</Text>
            </Ends>
        </Card>
    );
}

const styles = StyleSheet.create({
    time: { marginVertical: -space.sm },
    night: { flexDirection: 'row', gap: 3 },
    span: { height: 10, borderRadius: radius.round, backgroundColor: colours.recovery },
    asleep: { opacity: 0.35 },
});
