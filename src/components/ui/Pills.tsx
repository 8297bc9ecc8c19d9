/** A choice of one, made with one tap. */
import { StyleSheet, View } from 'react-native';

import { colours, radius, space } from '../../theme/tokens';
import Text from './Text';
import Touchable from './Touchable';
import UnreadDot, { unreadName } from './UnreadDot';

interface Props<Value> {
    /** Read out as the group's name. */
    label: string;
    options: readonly { value: Value; label: string; unread?: boolean }[];
    value: Value | undefined;
    onChange(value: NoInfer<Value>): void;
    /** One joined bar that switches between views, in place of separate pills. */
    tabs?: boolean;
    disabled?: boolean;
}

export default function Pills<Value extends string>({ label, options, value, onChange, tabs, disabled }: Props<Value>) {
    return (
        <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.group, tabs && styles.bar]}>
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        {...(tabs
                            ? { role: 'tab', 'aria-selected': chosen }
                            : { role: 'radio', 'aria-checked': chosen })}
                        aria-label={option.unread ? unreadName(option.label) : undefined}
                        disabled={disabled}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.pill,
                            tabs && [styles.tab, { minWidth: `${96 / options.length}%` }],
                            chosen && styles.chosen,
                        ]}
                    >
                        <Text variant="control" tone={chosen ? 'page' : 'text'} centred>
                            {option.label}
                        </Text>
                        {option.unread && <UnreadDot tone={chosen ? 'page' : 'accent'} style={styles.dot} />}
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    bar: { gap: 0, borderRadius: radius.xl + 2, backgroundColor: colours.control },
    pill: {
        maxWidth: '100%',
        paddingHorizontal: space.md,
        borderRadius: radius.xl + 2,
        backgroundColor: colours.control,
    },
    tab: { flexGrow: 1, paddingHorizontal: space.sm, borderWidth: 3, borderColor: colours.control },
    chosen: { backgroundColor: colours.accent },
    dot: { top: space.xs, right: space.sm },
});
