/** A form's text field, with its label above and its hint or error below. */
import { memo, use, useRef } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { colours, GUTTER, radius, space } from '../../theme/tokens';
import { FieldGroupContext } from './FieldGroup';
import Problem from './Problem';
import Text from './Text';
import { FieldScrollContext } from './useFieldScroll';

export interface FieldProps<Values extends FieldValues, Parsed> extends Omit<TextInputProps, 'label' | 'theme'> {
    control: Control<Values, unknown, Parsed>;
    name: FieldPath<Values>;
    label: string;
    hint?: string;
    /** Shows a count as the text nears this many characters. Longer text is kept, and the form refuses it. */
    limit?: number;
}

function Field<Values extends FieldValues, Parsed>(props: FieldProps<Values, Parsed>) {
    const { control, name, label, hint, limit = Infinity, ...input } = props;
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    const scroll = use(FieldScrollContext);
    const own = useRef<View>(null);
    const group = use(FieldGroupContext);
    const { length } = [...String(value)];
    const note = length > 0.7 * limit ? `${length} of ${limit} characters` : hint;

    return (
        <View ref={own} onLayout={scroll?.reveal} style={styles.field}>
            <Text variant="control" aria-hidden>
                {label}
            </Text>
            <TextInput
                ref={ref}
                mode="outlined"
                aria-label={label}
                keyboardAppearance="dark"
                value={value}
                onChangeText={onChange}
                onFocus={() => scroll?.follow({ field: own.current, group: group?.current })}
                onBlur={() => {
                    scroll?.follow();
                    onBlur();
                }}
                error={error !== undefined}
                outlineStyle={styles.outline}
                style={styles.input}
                contentStyle={input.multiline && styles.lines}
                {...input}
            />
            {error ? <Problem message={error.message} /> : note !== undefined && <Text variant="caption">{note}</Text>}
        </View>
    );
}

// A form draws itself twice as it opens.
export default memo(Field) as typeof Field;

const styles = StyleSheet.create({
    field: { gap: space.xs },
    outline: { borderRadius: radius.md },
    input: { backgroundColor: colours.card },
    lines: { minHeight: 72, maxHeight: 160, paddingTop: GUTTER, paddingBottom: GUTTER },
});
