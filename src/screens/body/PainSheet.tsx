/** A pain that is open: its advice again, its note, and ways to change or close it. */
import PhysioLine from '../../components/body/PhysioLine';
import UrgentSigns from '../../components/body/UrgentSigns';
import Button from '../../components/ui/Button';
import Ends from '../../components/ui/Ends';
import Text from '../../components/ui/Text';
import { PAIN_ADVICE } from '../../data/urgentSigns';
import { useToday } from '../../hooks/useClock';
import type { BodyMark } from '../../models/body';
import { isWorthAPhysio } from '../../rules/episodes';
import MarkSheet from './MarkSheet';
import { markedWhen } from './markWords';

interface Props {
    mark: BodyMark;
    /** Goes through the pain flow again, with the note if it was just edited. */
    onChange(note?: string): void;
    onFeel(): void;
    onClose(): void;
}

export default function PainSheet({ mark, onChange, onFeel, onClose }: Props) {
    const today = useToday();
    return (
        <MarkSheet
            region={mark.region}
            mark={mark}
            onClose={onClose}
            above={({ disabled, carry }) => (
                <Ends>
                    <Text variant="control" tone="pain">
                        {markedWhen(mark, today)}
                    </Text>
                    <Button
                        kind="text"
                        label="Change"
                        spoken="Change the type or severity"
                        disabled={disabled}
                        onPress={() => carry(onChange)}
                    />
                </Ends>
            )}
            below={({ disabled, leave }) => (
                <>
                    <Button
                        kind="text"
                        label="Loose, stiff or sore too?"
                        disabled={disabled}
                        onPress={() => leave(onFeel)}
                    />
                    <UrgentSigns region={mark.region} />
                    {isWorthAPhysio(mark) && <PhysioLine />}
                    <Text variant="detail" centred>
                        {PAIN_ADVICE}
                    </Text>
                </>
            )}
        />
    );
}
