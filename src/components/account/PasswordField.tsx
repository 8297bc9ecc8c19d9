/** A password field, with a button that shows what is being typed. */
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { SHORTEST_PASSWORD } from '../../../contract/auth';
import { radius, TARGET } from '../../theme/tokens';
import Field, { type FieldProps } from '../ui/Field';

interface Props<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
    /** The player is choosing a password, not recalling one. */
    isNew?: boolean;
}

export default function PasswordField<Values extends FieldValues, Parsed>({ isNew, ...field }: Props<Values, Parsed>) {
    const [shown, setShown] = useState(false);
    return (
        <Field
            {...field}
            hint={isNew ? `At least ${SHORTEST_PASSWORD} characters` : undefined}
            secureTextEntry={!shown}
            autoCapitalize="none"
            autoComplete={isNew ? 'new-password' : 'current-password'}
            autoCorrect={false}
            spellCheck={false}
            right={
                <TextInput.Icon
                    icon={shown ? 'eye-off-outline' : 'eye-outline'}
                    accessibilityLabel={`${shown ? 'Hide' : 'Show'} ${field.label.toLowerCase()}`}
                    forceTextInputFocus={false}
                    onPress={() => setShown(!shown)}
                    style={styles.eye}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    eye: { width: TARGET, height: TARGET, borderRadius: radius.round },
});
