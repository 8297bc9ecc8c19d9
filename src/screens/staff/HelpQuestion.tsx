/** Asks once whether a kind of upkeep helped, and says where the answer goes. */
import type { Intervention } from '../../../contract/vocabulary';
import Button from '../../components/ui/Button';
import Columns from '../../components/ui/Columns';
import Line from '../../components/ui/Line';
import Text from '../../components/ui/Text';
import { useSettled } from '../../components/ui/useSettled';
import { INTERVENTION_WORDS } from '../../data/upkeep';
import { useHelpAnswer } from '../../hooks/useOutcomes';
import { useProfile } from '../../hooks/usePlayer';

export default function HelpQuestion({ intervention }: { intervention: Intervention }) {
    const { known, answer, give } = useHelpAnswer(intervention);
    const { shareConsensus } = useProfile().profile;
    const disabled = !useSettled();
    const name = INTERVENTION_WORDS[intervention];

    if (!known || answer === 'unsure') return null;
    if (answer) {
        return <Text variant="detail">{`You said that ${name} ${answer === 'yes' ? 'helped' : 'did not help'}.`}</Text>;
    }
    return (
        <>
            <Line
                title={`Did the ${name} help?`}
                detail={
                    shareConsensus
                        ? 'A yes or no goes to Consensus with your sport, and without your name.'
                        : 'Your answer stays on this phone.'
                }
            />
            <Columns>
                <Button kind="tonal" label="Yes" disabled={disabled} onPress={() => give('yes')} />
                <Button kind="tonal" label="No" disabled={disabled} onPress={() => give('no')} />
                <Button kind="tonal" label="Not sure" disabled={disabled} onPress={() => give('unsure')} />
            </Columns>
        </>
    );
}
