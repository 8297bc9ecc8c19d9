/** The pain flow's second and third steps: what kind of pain, then how bad. */
import { StyleSheet, View } from 'react-native';

import type { RegionId } from '../../../contract/regions';
import BodyFigure from '../../components/body/BodyFigure';
import Prompt from '../../components/ui/Prompt';
import TenPills from '../../components/ui/TenPills';
import Text from '../../components/ui/Text';
import Tile from '../../components/ui/Tile';
import { useSettled } from '../../components/ui/useSettled';
import { DRAWINGS } from '../../data/figures';
import { regionTitle, viewOf } from '../../data/regions';
import { useBodyState } from '../../hooks/useMarks';
import { useProfile } from '../../hooks/usePlayer';
import { PAIN_TYPES, type PainType } from '../../models/body';
import { GUTTER, space } from '../../theme/tokens';
import { capitalise } from '../../utils/words';

interface Props {
    region: RegionId;
    painType: PainType | undefined;
    onType(type: PainType): void;
    onSeverity(severity: number): void;
}

const MEANINGS: Record<PainType, string> = {
    sharp: 'Sudden or stabbing',
    dull: 'Deep and hard to pin down',
    ache: 'Steady or throbbing',
};

export default function DetailStep({ region, painType, onType, onSeverity }: Props) {
    const { figure } = useProfile().profile;
    const body = useBodyState();
    const disabled = !useSettled();

    return (
        <>
            <View style={styles.figure}>
                <BodyFigure drawing={DRAWINGS[figure][viewOf(region)]} body={body} picked={region} />
            </View>
            <View style={styles.question}>
                <Text variant="label" tone="accent">
                    {[regionTitle(region), painType].filter(Boolean).join(' · ')}
                </Text>
                <Prompt text={painType ? 'How bad is it?' : 'What is it like?'} variant="display" />
                {painType ? (
                    <TenPills
                        label="Severity"
                        ends={['barely there', 'worst ever']}
                        disabled={disabled}
                        onChange={onSeverity}
                    />
                ) : (
                    PAIN_TYPES.map((type) => (
                        <Tile
                            key={type}
                            label={capitalise(type)}
                            detail={MEANINGS[type]}
                            disabled={disabled}
                            onPress={() => onType(type)}
                            style={styles.type}
                        />
                    ))
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    figure: { flexGrow: 1, minHeight: 140 },
    question: { gap: space.sm },
    type: { paddingVertical: GUTTER, paddingHorizontal: GUTTER },
});
