/** The last 7 nights against the player's usual. */
import type { Signal } from '../../models/assessment';
import type { TrendPoint } from '../../rules/trend';
import { learningText } from '../../rules/verdict';
import { shortDate, weekdayLetter } from '../../utils/format';
import { durationOf } from '../../utils/words';
import Bars from '../ui/Bars';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';

interface Props {
    nights: readonly TrendPoint[];
    sleep: Signal;
    onLog(): void;
}

export default function NightsCard({ nights, sleep: { reading, usual, known }, onLog }: Props) {
    const spoken = nights.flatMap(({ date, value }) => (value ? `${shortDate(date)}, ${durationOf(value)}` : []));
    return (
        <Card label="Last 7 nights" tone="recovery">
            {spoken.length === 0 ? (
                <Text variant="detail">No sleep recorded in the last 7 nights.</Text>
            ) : (
                <>
                    <Bars
                        tone="recovery"
                        values={nights.map(({ value }) => value)}
                        labels={nights.map(({ date }) => weekdayLetter(date))}
                        guide={usual}
                        spoken={`Sleep: ${spoken.join('; ')}`}
                    />
                    <Text variant="detail">
                        {usual
                            ? `Dashed: your usual, from ${known} nights.`
                            : learningText(known, reading !== undefined)}
                    </Text>
                </>
            )}
            <Button
                kind="tonal"
                icon="bed-outline"
                label={reading ? `Edit last night: ${durationOf(reading)}` : 'Log last night'}
                onPress={onLog}
            />
        </Card>
    );
}
