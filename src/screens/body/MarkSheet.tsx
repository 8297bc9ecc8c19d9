/** What the feel and pain sheets share: the note, Better now and Remove, and a question before a note is lost. */
import { type ReactNode, useState } from 'react';

import type { RegionId } from '../../../contract/regions';
import Button from '../../components/ui/Button';
import Columns from '../../components/ui/Columns';
import DiscardConfirm from '../../components/ui/DiscardConfirm';
import FieldGroup from '../../components/ui/FieldGroup';
import Problem from '../../components/ui/Problem';
import Sheet from '../../components/ui/Sheet';
import { useSettled } from '../../components/ui/useSettled';
import { regionTitle } from '../../data/regions';
import { useAction } from '../../hooks/useAction';
import { useCheckedFields } from '../../hooks/useCheckedForm';
import { useMarkActions } from '../../hooks/useMarks';
import type { BodyMark } from '../../models/body';
import { noteForm } from '../../rules/forms';
import { lingers } from '../../rules/marks';
import NoteField from './NoteField';

type Step = (note: string | undefined) => Promise<unknown>;

interface Controls {
    /** True while the sheet slides in under a thumb that may tap again. */
    disabled: boolean;
    /** Runs a step with the checked note, then closes the sheet. */
    finish(step: Step): void;
    /** Closes the sheet and goes elsewhere, taking the note along if it was just edited. */
    carry(go: (edited?: string) => void): void;
    /** Goes elsewhere, after asking if that would lose a note. */
    leave(go: () => void): void;
}

interface Props {
    region: RegionId;
    mark: BodyMark | undefined;
    onClose(): void;
    above(controls: Controls): ReactNode;
    below(controls: Controls): ReactNode;
}

export default function MarkSheet({ region, mark, onClose, above, below }: Props) {
    const actions = useMarkActions();
    const disabled = !useSettled();
    const [leaving, setLeaving] = useState<{ go(): void }>();
    const {
        control,
        handleSubmit,
        formState: { isDirty },
    } = useCheckedFields(noteForm, { note: mark?.note ?? '' });

    const { run: finish, problem } = useAction(
        (step: Step) => {
            const withNote = ({ note }: { note?: string }) => step(note).then(onClose);
            return isDirty ? handleSubmit(withNote)() : withNote({ note: mark?.note });
        },
        { inline: true },
    );
    const carry: Controls['carry'] = (go) => finish(async (note = '') => go(isDirty ? note : undefined));
    const leave = (go: () => void) => (isDirty ? setLeaving({ go }) : go());
    const controls = { disabled, finish, carry, leave };

    async function resolve(open: BodyMark, note: string | undefined) {
        if (isDirty) await actions.setNote(open, note);
        await actions.resolve(open);
    }

    if (leaving) {
        return (
            <DiscardConfirm
                title="Discard your note?"
                text={mark ? 'It has not been saved.' : 'Pick Loose, Stiff or Sore to save it.'}
                onConfirm={leaving.go}
                onCancel={() => setLeaving(undefined)}
            />
        );
    }
    return (
        <Sheet title={regionTitle(region)} onClose={() => leave(onClose)}>
            <FieldGroup>
                {above(controls)}
                <Problem message={problem} />
                <NoteField control={control} />
                {mark && isDirty && (
                    <Button label="Save note" onPress={() => finish((note) => actions.setNote(mark, note))} />
                )}
            </FieldGroup>
            {mark && (
                <Columns>
                    {lingers(mark) && (
                        <Button
                            kind="tonal"
                            icon="check"
                            label="Better now"
                            disabled={disabled}
                            onPress={() => finish((note) => resolve(mark, note))}
                        />
                    )}
                    <Button
                        kind="tonal"
                        icon="trash-can-outline"
                        label="Remove"
                        disabled={disabled}
                        onPress={() => finish(() => actions.remove(mark))}
                    />
                </Columns>
            )}
            {below(controls)}
        </Sheet>
    );
}
