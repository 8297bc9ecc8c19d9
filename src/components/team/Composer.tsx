/** Where a message is written and addressed. */
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import type { Draft } from '../../models/club';
import { colours, GUTTER, radius, space } from '../../theme/tokens';
import IconButton from '../ui/IconButton';
import Pills from '../ui/Pills';
import Problem from '../ui/Problem';
import Text from '../ui/Text';

interface Props {
    draft: Draft;
    problem?: string;
    canSend: boolean;
    onChange(changes: Partial<Draft>): void;
    onSend(): void;
}

const PARTIES = [
    { value: 'club', label: 'Club' },
    { value: 'physio', label: 'Physio' },
] as const;

export default function Composer({ draft: { party, body }, problem, canSend, onChange, onSend }: Props) {
    const ready = canSend && body.trim() !== '';
    return (
        <>
            <View style={styles.address}>
                <Pills label="Send to" options={PARTIES} value={party} onChange={(to) => onChange({ party: to })} />
                <Text variant="caption" maxFontSizeMultiplier={1.5} style={styles.readers}>
                    All club staff can&nbsp;read&nbsp;it
                </Text>
            </View>
            <View style={styles.entry}>
                <TextInput
                    multiline
                    mode="outlined"
                    aria-label="Message"
                    placeholder={`Message the ${party}`}
                    keyboardAppearance="dark"
                    value={body}
                    onChangeText={(text) => onChange({ body: text })}
                    outlineStyle={styles.outline}
                    style={styles.input}
                    contentStyle={[styles.lines, body.includes('\n') && styles.tall]}
                />
                <IconButton
                    icon="send"
                    label="Send"
                    tone={ready ? 'accent' : 'outline'}
                    disabled={!ready}
                    onPress={onSend}
                />
            </View>
            <Problem message={problem} />
        </>
    );
}

const MOST_HEIGHT = 112;

const styles = StyleSheet.create({
    address: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GUTTER },
    readers: { flexGrow: 1, flexBasis: 96 },
    entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    outline: { borderRadius: radius.md },
    input: { flex: 1, backgroundColor: colours.card },
    lines: { maxHeight: MOST_HEIGHT, paddingTop: space.sm, paddingBottom: space.sm },
    tall: { minHeight: MOST_HEIGHT },
});
