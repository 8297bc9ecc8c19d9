/** The sum behind a score, from the base down to the total. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Assessment, DataFactor } from '../../models/assessment';
import type { Readiness } from '../../models/readiness';
import { breakdownOf, type FactorRow } from '../../rules/breakdown';
import { changeSince } from '../../rules/changeSince';
import { BASE_SCORE } from '../../rules/readiness';
import { colours, GUTTER, space } from '../../theme/tokens';
import { numberText } from '../../utils/format';
import Ends from '../ui/Ends';
import Section from '../ui/Section';
import Text from '../ui/Text';
import FactorLine from './FactorLine';

interface Props {
    assessment: Assessment;
    readiness: Readiness;
    dayBefore: Readiness | undefined;
    isToday: boolean;
    onChart(factor: DataFactor): void;
}

function Figure({ label, value }: { label: string; value: string | number }) {
    return (
        <View style={styles.figure}>
            <Text variant="strong" tone="soft" style={styles.label}>
                {label}
            </Text>
            <Text variant="strong">{value}</Text>
        </View>
    );
}

export default memo(function FactorList({ assessment, readiness, dayBefore, isToday, onChart }: Props) {
    const { up, down, level, limit, feel } = breakdownOf(assessment, readiness, isToday);
    const lines = (rows: FactorRow[]) => rows.map((row) => <FactorLine key={row.name} row={row} onChart={onChart} />);
    const group = (title: string, rows: FactorRow[]) =>
        rows.length > 0 && <Section title={title}>{lines(rows)}</Section>;

    return (
        <>
            <Text variant="detail">{changeSince(dayBefore, assessment, readiness, isToday)}</Text>
            <Figure label="Every day starts at" value={BASE_SCORE} />
            {group('Pushing it up', up)}
            {group('Pulling it down', down)}
            {group('Not moving it', level)}
            {lines(limit)}
            {feel.length > 0 && (
                <View style={styles.total}>
                    <Figure label="Body data supports" value={readiness.dataScore} />
                </View>
            )}
            {group('How you feel', feel)}
            <View style={styles.total}>
                <Ends>
                    <Text variant="subheading">{isToday ? 'Today' : 'That day'}</Text>
                    <Text variant="title">{readiness.score}</Text>
                </Ends>
            </View>
            {assessment.steps !== undefined && (
                <Text variant="detail">Steps: {numberText(assessment.steps)}, not scored.</Text>
            )}
            <Text variant="caption">
                Feel can hold the score or lower it, never raise it. Limberday never clears you to train or play.
            </Text>
        </>
    );
});

const styles = StyleSheet.create({
    figure: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    label: { flex: 1 },
    total: { marginTop: space.xs, paddingTop: GUTTER, borderTopWidth: 1, borderColor: colours.control },
});
