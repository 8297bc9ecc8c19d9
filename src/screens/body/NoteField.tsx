/** The optional note on a mark. */
import type { Control } from 'react-hook-form';

import Field from '../../components/ui/Field';
import { NOTE_LIMIT } from '../../models/body';

export default function NoteField({
    control,
}: {
    control: Control<{ note: string }, unknown, { note: string | undefined }>;
}) {
    return (
        <Field
            control={control}
            name="note"
            label="Note (optional)"
            hint="Notes never leave this phone"
            limit={NOTE_LIMIT}
            multiline
        />
    );
}
