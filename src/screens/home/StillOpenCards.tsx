/** Asks about each spot that is open from an earlier day. */
import { REGIONS } from '../../../contract/regions';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Columns from '../../components/ui/Columns';
import Line from '../../components/ui/Line';
import { useSettled } from '../../components/ui/useSettled';
import { regionTitle } from '../../data/regions';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useMarkActions, useOpenMarks } from '../../hooks/useMarks';
import { useToast } from '../../hooks/useToast';
import type { BodyMark } from '../../models/body';
import { marksToAskAbout } from '../../rules/marks';
import { markedWhen } from '../body/markWords';

function Question({ mark }: { mark: BodyMark }) {
    const today = useToday();
    const actions = useMarkActions();
    const settled = useSettled();
    const toast = useToast();

    async function markAgain() {
        const { undo } = await actions.mark(mark);
        if (mark.severity) toast({ text: `Still ${mark.severity} of 10. Change it on the body map`, undo });
    }
    const answer = useAction((still: boolean) => (still ? markAgain() : actions.resolve(mark)));
    const still = mark.feel === 'pain' ? 'Still hurting' : 'Still sore';
    const { name } = REGIONS[mark.region];

    return (
        <Card label={`${still}?`} tone={mark.feel === 'pain' ? 'pain' : 'amber'}>
            <Line title={regionTitle(mark.region)} detail={markedWhen(mark, today)} />
            <Columns>
                <Button
                    kind="tonal"
                    label={still}
                    spoken={`${still}: ${name}`}
                    disabled={!settled}
                    onPress={() => answer.run(true)}
                />
                <Button
                    kind="tonal"
                    label="Better now"
                    spoken={`Better now: ${name}`}
                    disabled={!settled}
                    onPress={() => answer.run(false)}
                />
            </Columns>
        </Card>
    );
}

export default function StillOpenCards() {
    const today = useToday();
    const earlier = marksToAskAbout(useOpenMarks(), today);
    // The count is in the key so that a card sliding under the thumb waits out a double tap.
    return earlier.map((mark) => <Question key={`${mark.id} of ${earlier.length}`} mark={mark} />);
}
