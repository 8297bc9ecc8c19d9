/** This week so far and the previous 12, against the player's own normal. */
import { View } from 'react-native';

import { type WeeklyLoad, WEEKS_FOR_NORMAL } from '../../rules/weeks';
import { dayAndMonth, numberText } from '../../utils/format';
import Bars from '../ui/Bars';
import Card from '../ui/Card';
import Columns from '../ui/Columns';
import Text from '../ui/Text';

function Total({ load, label, quiet }: { load: number; label: string; quiet?: boolean }) {
    return (
        <View accessible role="group" aria-label={`${label}: ${numberText(load)}`}>
            <Text variant="display" tone={quiet ? 'soft' : 'text'}>
                {numberText(load)}
            </Text>
            <Text variant="detail">{label}</Text>
        </View>
    );
}

function noteOn({ normal, weeksKnown }: WeeklyLoad): string {
    if (!normal) return `Still building your normal: ${weeksKnown} of ${WEEKS_FOR_NORMAL} weeks.`;
    return normal.load > 0
        ? `Dashed: your normal, from your last ${normal.from} weeks.`
        : `Most of your last ${normal.from} weeks had no workouts.`;
}

export default function WeeksCard({ chart }: { chart: WeeklyLoad }) {
    const { weeks, soFar, normal } = chart;
    const previous = weeks.slice(0, -1);
    const spoken = previous.flatMap(({ monday, load }) =>
        load === undefined ? [] : `week of ${dayAndMonth(monday)}, ${numberText(load)}`,
    );
    const marked = previous.filter((_, index) => index % (previous.length / 2) === 0);

    return (
        <Card label="Weekly load">
            <Columns>
                <Total load={soFar} label="This week so far" />
                {normal && <Total load={normal.load} label="Your normal" quiet />}
            </Columns>
            <Bars
                values={weeks.map(({ load }) => load)}
                labels={[...marked.map(({ monday }) => dayAndMonth(monday)), 'So far']}
                guide={normal?.load || undefined}
                spoken={`Weekly load: ${[...spoken, `this week so far, ${numberText(soFar)}`].join('; ')}`}
            />
            <Text variant="detail">{noteOn(chart)} Load is minutes × effort.</Text>
        </Card>
    );
}
