/** The next 7 days as glyphs, with their key and what they are planned from. */
import { StyleSheet, View } from 'react-native';

import { BANDS, DAY_KINDS } from '../../data/bands';
import type { LocalDate } from '../../models/time';
import type { Plan } from '../../rules/plan';
import { GUTTER, space } from '../../theme/tokens';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import WeekStrip from '../ui/WeekStrip';

const BASES: Record<Plan['basis'], string> = {
    matches: 'Planned around your club’s matches.',
    weekdays: 'No match is near, so this follows your usual weekdays from the last 4 weeks.',
    nothing: 'The plan fills in after two weeks of workouts on regular days, or when your club has a match coming.',
};

export default function PlanCard({ plan, today }: { plan: Plan; today: LocalDate }) {
    const days = plan.days.map(({ date, kind }) => ({
        date,
        spoken: DAY_KINDS[kind].label,
        content: <Icon name={DAY_KINDS[kind].icon} size={20} tone={kind === 'match' ? 'performance' : 'text'} />,
    }));
    const used = [...BANDS, 'match' as const].filter((kind) => plan.days.some((day) => day.kind === kind));

    return (
        <Card label="Next 7 days" tone="performance">
            <WeekStrip days={days} today={today} tone="performance" />
            {used.length > 0 && (
                <View aria-hidden style={styles.key}>
                    {used.map((kind) => (
                        <View key={kind} style={styles.entry}>
                            <Icon name={DAY_KINDS[kind].icon} size={16} tone="text" />
                            <Text variant="caption">{DAY_KINDS[kind].label}</Text>
                        </View>
                    ))}
                </View>
            )}
            <Text variant="detail">{BASES[plan.basis]}</Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    key: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: GUTTER, rowGap: space.xs },
    entry: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
