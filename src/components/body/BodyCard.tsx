/** The body, front and back, on Home. */
import { StyleSheet, View } from 'react-native';

import { DRAWINGS } from '../../data/figures';
import { BODY_VIEWS } from '../../models/body';
import type { Figure } from '../../models/profile';
import type { BodyState, RegionState } from '../../rules/muscles';
import { space } from '../../theme/tokens';
import { countOf } from '../../utils/words';
import Card from '../ui/Card';
import BodyFigure from './BodyFigure';
import Legend from './Legend';

interface Props {
    figure: Figure;
    body: BodyState;
    onPress(): void;
}

export default function BodyCard({ figure, body, onPress }: Props) {
    const count = (test: (state: RegionState) => boolean) => Object.values(body).filter(test).length;
    const hurting = count(({ status }) => status === 'pain');
    const sore = count(({ hatched }) => hatched) - hurting;
    const recovering = countOf(
        count(({ status }) => status === 'recovering'),
        'region',
    );

    return (
        <Card
            label="Your body"
            spoken={`Your body: ${recovering} recovering, ${sore} sore, ${hurting} in pain. Open the body map`}
            onPress={onPress}
        >
            <View style={styles.figures}>
                {BODY_VIEWS.map((view) => (
                    <View key={view} style={styles.figure}>
                        <BodyFigure drawing={DRAWINGS[figure][view]} body={body} small />
                    </View>
                ))}
            </View>
            <Legend pain={hurting > 0} />
        </Card>
    );
}

const styles = StyleSheet.create({
    figures: { flexDirection: 'row', justifyContent: 'space-evenly', marginTop: -space.sm },
    figure: { width: 104, height: 208 },
});
