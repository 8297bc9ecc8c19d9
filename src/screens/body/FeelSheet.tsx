/** How one region feels. A tap on Loose, Stiff or Sore saves it. */
import { StyleSheet, View } from 'react-native';

import type { RegionId } from '../../../contract/regions';
import UrgentSigns from '../../components/body/UrgentSigns';
import Button from '../../components/ui/Button';
import Text from '../../components/ui/Text';
import Tile from '../../components/ui/Tile';
import { urgentSigns } from '../../data/urgentSigns';
import { useToday } from '../../hooks/useClock';
import { useMarkActions } from '../../hooks/useMarks';
import type { BodyMark } from '../../models/body';
import { space } from '../../theme/tokens';
import { capitalise } from '../../utils/words';
import MarkSheet from './MarkSheet';
import { feelText, markedWhen } from './markWords';

interface Props {
    region: RegionId;
    mark: BodyMark | undefined;
    pain: BodyMark | undefined;
    recovering: boolean;
    /** Starts the pain flow, with any note that was just typed. */
    onHurts(note?: string): void;
    onPain(): void;
    onClose(): void;
}

export default function FeelSheet({ region, mark, pain, recovering, onHurts, onPain, onClose }: Props) {
    const today = useToday();
    const actions = useMarkActions();
    const question = `${recovering ? 'Still recovering from a hard session. ' : ''}How does it feel?`;

    return (
        <MarkSheet
            region={region}
            mark={mark}
            onClose={onClose}
            above={({ disabled, finish }) => (
                <>
                    <Text variant="detail">{mark ? markedWhen(mark, today) : question}</Text>
                    <View role="radiogroup" aria-label="How it feels" style={styles.feels}>
                        {(['loose', 'stiff', 'sore'] as const).map((feel) => (
                            <Tile
                                key={feel}
                                label={capitalise(feel)}
                                chosen={feel === mark?.feel}
                                disabled={disabled}
                                onPress={() => finish((note) => actions.mark({ region, feel, note }))}
                                style={styles.feel}
                            />
                        ))}
                    </View>
                </>
            )}
            below={({ disabled, carry, leave }) => (
                <>
                    {pain ? (
                        <Button
                            kind="text"
                            tone="pain"
                            label={`Pain here too: ${feelText(pain)}`}
                            disabled={disabled}
                            onPress={() => leave(onPain)}
                        />
                    ) : (
                        <Button kind="text" label="It hurts" disabled={disabled} onPress={() => carry(onHurts)} />
                    )}
                    {urgentSigns(region).leads && <UrgentSigns region={region} />}
                </>
            )}
        />
    );
}

const styles = StyleSheet.create({
    feels: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    feel: { flexGrow: 1, minWidth: '31%', paddingHorizontal: space.sm },
});
