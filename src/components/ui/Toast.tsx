/** A passing message, with Undo where the change can be taken back. */
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colours, radius, space } from '../../theme/tokens';
import Button from './Button';
import IconButton from './IconButton';
import { roomForWords } from './roomForWords';
import Shield from './Shield';
import Text from './Text';

interface Props {
    text: string;
    failure?: boolean;
    onUndo?(): void;
    onDismiss(): void;
}

export default function Toast({ text, failure, onUndo, onDismiss }: Props) {
    useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
    return (
        <View role={failure ? 'alert' : 'status'} style={[styles.toast, failure && styles.failure]}>
            <Text variant="control" tone="page" style={styles.text}>
                {text}
            </Text>
            {onUndo && <Button kind="text" tone="page" icon="undo" label="Undo" onPress={onUndo} />}
            <IconButton icon="close" label="Dismiss" tone="page" onPress={onDismiss} />
            <Shield key={text} />
        </View>
    );
}

const styles = StyleSheet.create({
    toast: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingLeft: space.md,
        borderRadius: radius.md,
        backgroundColor: colours.text,
    },
    failure: { backgroundColor: colours.amber },
    text: { ...roomForWords(112), paddingVertical: space.sm },
});
