/** One factor's last 28 days against the player's usual, and how it is scored. */
import type { Assessment, DataFactor } from '../../models/assessment';
import { loadDetail, readingText, signalDetail } from '../../rules/breakdown';
import type { TrendPoint } from '../../rules/trend';
import { dayAndMonth, numberText } from '../../utils/format';
import { sum } from '../../utils/numbers';
import { countOf } from '../../utils/words';
import Bars from '../ui/Bars';
import Section from '../ui/Section';
import Text from '../ui/Text';

interface Props {
    factor: DataFactor;
    assessment: Assessment;
    isToday: boolean;
    points: readonly TrendPoint[];
}

const SCORING: Record<DataFactor, string> = {
    sleep: 'More sleep than your usual adds up to 20 points, and less takes up to 20 off.',
    hrv: 'Heart rate variability above your usual adds up to 20 points, and below it takes up to 20 off. It is compared only with readings from the same source.',
    restingHr: 'A resting heart rate below your usual adds up to 10 points, and above it takes up to 10 off.',
    load: 'Load is minutes × effort. A week from 0.8 to 1.3 times the average of your last 4 adds 5 points, and one over 1.5 times takes 20 off. A session counts from the next day. This does not predict injury.',
};

export default function FactorTrend({ factor, assessment, isToday, points }: Props) {
    const values = points.flatMap(({ value }) => value ?? []);
    const isLoad = factor === 'load';
    const text = (value: number) => (isLoad ? numberText(value) : readingText(factor, value));
    const guide = isLoad ? sum(values) / points.length : assessment.signals[factor].usual;
    const [least, most] = [text(Math.min(...values)), text(Math.max(...values))];
    const summary = `${countOf(values.length, 'day')}, ${least === most ? `at ${least}` : `from ${least} to ${most}`}.`;
    const edges = points.filter((_, index) => index === 0 || index === points.length - 1);

    return (
        <>
            <Text variant="strong">
                {isLoad ? loadDetail(assessment.load) : signalDetail(factor, assessment.signals[factor], isToday)}
            </Text>
            <Section title="Last 28 days">
                {values.length === 0 ? (
                    <Text variant="detail">Nothing to chart yet. Each day that you log adds a bar.</Text>
                ) : (
                    <>
                        <Bars
                            values={points.map(({ value }) => value)}
                            labels={edges.map(({ date }) => dayAndMonth(date))}
                            guide={guide}
                            spoken={`Chart of ${summary}`}
                        />
                        <Text variant="caption">
                            {summary}
                            {guide !== undefined && ` Dashed: your ${isLoad ? 'average day' : 'usual'}.`}
                        </Text>
                    </>
                )}
            </Section>
            <Section title="How it counts">
                <Text variant="detail">{SCORING[factor]}</Text>
            </Section>
        </>
    );
}
