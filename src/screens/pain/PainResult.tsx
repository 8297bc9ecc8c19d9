/** The end of the pain flow: what was saved, what it did to the score, and when to get help. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import BodyFigure from '../../components/body/BodyFigure';
import UrgentSigns from '../../components/body/UrgentSigns';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import { roomForWords } from '../../components/ui/roomForWords';
import Text from '../../components/ui/Text';
import { useSettled } from '../../components/ui/useSettled';
import { DRAWINGS } from '../../data/figures';
import { regionTitle, viewOf } from '../../data/regions';
import { PAIN_ADVICE, PHYSIO_ADVICE, urgentSigns } from '../../data/urgentSigns';
import { useAction } from '../../hooks/useAction';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useBodyState, useMarkActions } from '../../hooks/useMarks';
import { useProfile } from '../../hooks/usePlayer';
import type { BodyMark } from '../../models/body';
import { isWorthAPhysio } from '../../rules/episodes';
import { noteForm } from '../../rules/forms';
import { PAIN_CAP } from '../../rules/readiness';
import { space } from '../../theme/tokens';
import { feelText } from '../body/markWords';
import NoteField from '../body/NoteField';
import FormScreen from '../parts/FormScreen';

export interface SavedPain {
    mark: BodyMark;
    scoreBefore: number | undefined;
    undo(): Promise<void>;
}

function scoreChange(before: number | undefined, after: number | undefined): string {
    if (after === undefined) return 'No score yet today.';
    return before === after ? `Readiness stays at ${after}.` : `Readiness goes from ${before} to ${after}.`;
}

export default function PainResult({ mark, scoreBefore, score, undo }: SavedPain & { score: number | undefined }) {
    const { figure } = useProfile().profile;
    const body = useBodyState();
    const actions = useMarkActions();
    const disabled = !useSettled();
    const [undone, setUndone] = useState(false);
    const takeBack = useAction(() => undo().then(() => setUndone(true)));
    const form = useCheckedForm(noteForm, { note: mark.note ?? '' }, async ({ note }) => {
        if (note !== mark.note) await actions.setNote(mark, note);
    });
    const { leads } = urgentSigns(mark.region);

    return (
        <FormScreen
            title="Pain logged"
            form={form}
            submitLabel="Done"
            disabled={disabled}
            finished={undone}
            action={<Button kind="text" icon="undo" label="Undo" onPress={takeBack.run} />}
            footnote={
                <View>
                    {isWorthAPhysio(mark) && (
                        <Text variant="strong" tone="medical" centred>
                            {PHYSIO_ADVICE}.
                        </Text>
                    )}
                    <Text variant="control" centred>
                        {PAIN_ADVICE}
                    </Text>
                </View>
            }
        >
            {leads && <UrgentSigns region={mark.region} />}
            <Card>
                <View style={styles.saved}>
                    <View style={styles.figure}>
                        <BodyFigure small drawing={DRAWINGS[figure][viewOf(mark.region)]} body={body} />
                    </View>
                    <View style={styles.words}>
                        <Text variant="heading">{regionTitle(mark.region)}</Text>
                        <Text variant="control" tone="pain">
                            {feelText(mark)}
                        </Text>
                        <Text variant="detail">
                            {scoreChange(scoreBefore, score)} It cannot pass {PAIN_CAP} until you say this is better.
                        </Text>
                    </View>
                </View>
            </Card>
            {!leads && <UrgentSigns region={mark.region} />}
            <View style={disabled && styles.untouchable}>
                <NoteField control={form.control} />
            </View>
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    saved: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
    figure: { width: 72, height: 144 },
    words: { ...roomForWords(120), gap: space.xs },
    untouchable: { pointerEvents: 'none' },
});
