/** The row of marks under the body: today's first, then those still open. */
import { ScrollView, StyleSheet } from 'react-native';

import { regionTitle } from '../../data/regions';
import type { BodyMark } from '../../models/body';
import type { LocalDate } from '../../models/time';
import { isFromToday } from '../../rules/marks';
import { colours, radius, space, TARGET } from '../../theme/tokens';
import { dayText } from '../../utils/format';
import { capitalise } from '../../utils/words';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

interface Props {
    marks: readonly BodyMark[];
    today: LocalDate;
    onPick(mark: BodyMark): void;
}

export default function MarkRow({ marks, today, onPick }: Props) {
    if (marks.length === 0) {
        return (
            <Text variant="detail" centred style={styles.hint}>
                Tap a spot to mark how it feels.
            </Text>
        );
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.row}
            contentContainerStyle={styles.chips}
        >
            {marks.map((mark) => {
                const feel = [capitalise(mark.feel), mark.severity].join(' ').trim();
                const day = isFromToday(mark, today) ? '' : ` · ${dayText(mark.date, today)}`;
                return (
                    <Touchable
                        key={mark.id}
                        aria-label={`${regionTitle(mark.region)} · ${feel}${day}${mark.note ? ', with a note' : ''}`}
                        onPress={() => onPick(mark)}
                        style={styles.chip}
                    >
                        <Text variant="detail" tone="text">
                            {regionTitle(mark.region)} ·{' '}
                            <Text variant="control" tone={mark.feel === 'pain' ? 'pain' : 'text'}>
                                {feel}
                            </Text>
                            {day}
                        </Text>
                        {mark.note !== undefined && <Icon name="note-text-outline" size={16} />}
                    </Touchable>
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    hint: { minHeight: TARGET, paddingVertical: 12, marginBottom: space.xs },
    row: { flexGrow: 0, marginHorizontal: -space.md, marginBottom: space.xs },
    chips: { gap: space.sm, paddingHorizontal: space.md },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.md,
        borderRadius: radius.round,
        backgroundColor: colours.control,
    },
});
