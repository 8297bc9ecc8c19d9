/** Seven days as circles, with today ringed. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../models/time';
import { colours, radius, space, type Tone } from '../../theme/tokens';
import { dayText, weekdayLetter } from '../../utils/format';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
    days: readonly { date: LocalDate; content: ReactNode; spoken: string }[];
    today: LocalDate;
    tone?: Tone;
    onPick?(date: LocalDate): void;
}

export default function WeekStrip({ days, today, tone = 'accent', onPick }: Props) {
    return (
        <View style={styles.strip}>
            {days.map(({ date, content, spoken }) => {
                const label = `${dayText(date, today)}: ${spoken}`;
                const day = (
                    <>
                        <Text variant="tag" tone={date === today ? tone : 'soft'}>
                            {weekdayLetter(date)}
                        </Text>
                        <View style={[styles.circle, date === today && { borderColor: colours[tone] }]}>{content}</View>
                    </>
                );
                return onPick ? (
                    <Touchable key={date} aria-label={label} onPress={() => onPick(date)} style={styles.day}>
                        {day}
                    </Touchable>
                ) : (
                    <View key={date} accessible role="img" aria-label={label} style={styles.day}>
                        {day}
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    // Reaches into the margins, so that seven thumb-sized days fit the narrowest phone.
    strip: { flexDirection: 'row', marginHorizontal: -10 },
    day: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: 2, borderRadius: radius.md },
    circle: {
        width: '100%',
        maxWidth: 40,
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        borderWidth: 2,
        borderColor: colours.control,
    },
});
