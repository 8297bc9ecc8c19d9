/** An account's email, with the keypad and autofill for one. */
import type { FieldValues } from 'react-hook-form';

import Field, { type FieldProps } from '../ui/Field';

export default function EmailField<Values extends FieldValues, Parsed>(
    field: Omit<FieldProps<Values, Parsed>, 'label'>,
) {
    return (
        <Field
            {...field}
            label="Email"
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            returnKeyType="next"
        />
    );
}
