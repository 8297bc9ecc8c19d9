/** Today's score with its words and one sentence of why, or what to log to get one. */
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '../../models/assessment';
import { headlineOf, reasonOf, scoreTone } from '../../rules/verdict';
import { space } from '../../theme/tokens';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Columns from '../ui/Columns';
import IconButton from '../ui/IconButton';
import { roomForWords } from '../ui/roomForWords';
import Text from '../ui/Text';
import ScoreRing from './ScoreRing';

interface Props {
    assessment: Assessment;
    onExplain(): void;
    onLogNight(): void;
    onAddWorkout(): void;
}

export default function ScoreCard({ assessment, onExplain, onLogNight, onAddWorkout }: Props) {
    const { readiness, signals } = assessment;
    const logNight = <Button kind="tonal" icon="bed-outline" label="Log last night" onPress={onLogNight} />;

    if (!readiness) {
        return (
            <Card label="Readiness">
                <View style={styles.stack}>
                    <Text variant="heading">Log data to get a score</Text>
                    <Text variant="detail">Last night’s sleep or one workout is enough to start.</Text>
                </View>
                <Columns>
                    {logNight}
                    <Button kind="tonal" icon="plus" label="Add a workout" onPress={onAddWorkout} />
                </Columns>
            </Card>
        );
    }
    return (
        <Card
            label="Readiness"
            action={<IconButton icon="information-outline" label="Why this score?" onPress={onExplain} />}
        >
            <View style={styles.score}>
                <ScoreRing score={readiness.score} dataScore={readiness.dataScore} tone={scoreTone(readiness)} />
                <View style={[styles.stack, styles.words]}>
                    <Text variant="heading">{headlineOf(assessment, readiness)}</Text>
                    <Text variant="detail">{reasonOf(assessment, readiness)}</Text>
                </View>
            </View>
            {signals.sleep.reading === undefined && logNight}
        </Card>
    );
}

const styles = StyleSheet.create({
    score: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
    stack: { gap: space.xs },
    words: roomForWords(110),
});
