/** A question before something that cannot be undone, shown for as long as it is rendered. */
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { colours, radius, space } from '../../theme/tokens';
import Button from './Button';
import Columns from './Columns';
import Overlay from './Overlay';
import Prompt from './Prompt';
import Text from './Text';
import { useSettled } from './useSettled';

interface Props {
    title: string;
    text: string;
    confirm: string;
    cancel?: string;
    onConfirm(): void;
    onCancel(): void;
}

export default function Confirm({ title, text, confirm, cancel = 'Cancel', onConfirm, onCancel }: Props) {
    const settled = useSettled();
    return (
        <Overlay onEscape={onCancel}>
            <Modal visible dismissable={settled} onDismiss={onCancel} contentContainerStyle={styles.dialog}>
                <View role="alertdialog" aria-modal aria-label={title} style={styles.content}>
                    <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.words}>
                        <Prompt text={title} variant="heading" />
                        <Text tone="soft">{text}</Text>
                    </ScrollView>
                    <Columns>
                        <Button kind="tonal" label={cancel} disabled={!settled} onPress={onCancel} />
                        <Button kind="tonal" tone="amber" label={confirm} disabled={!settled} onPress={onConfirm} />
                    </Columns>
                </View>
            </Modal>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    dialog: {
        flexShrink: 1,
        maxHeight: '100%',
        margin: space.md,
        borderRadius: radius.xl,
        backgroundColor: colours.card,
    },
    content: { flexShrink: 1, gap: space.md, padding: space.lg },
    words: { gap: space.sm },
});
