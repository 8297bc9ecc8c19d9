/** A question before something that cannot be undone, shown for as long as it is rendered. */
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { colours, GUTTER, radius, space } from '../../theme/tokens';
import Button from './Button';
import Columns from './Columns';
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
        <Portal>
            <Modal visible dismissable={settled} onDismiss={onCancel} contentContainerStyle={styles.dialog}>
                <ScrollView>
                    <View role="alertdialog" aria-modal aria-label={title} style={styles.content}>
                        <Text role="heading" variant="heading">
                            {title}
                        </Text>
                        <Text tone="soft">{text}</Text>
                        <Columns>
                            <Button kind="tonal" label={cancel} disabled={!settled} onPress={onCancel} />
                            <Button kind="tonal" tone="amber" label={confirm} disabled={!settled} onPress={onConfirm} />
                        </Columns>
                    </View>
                </ScrollView>
            </Modal>
        </Portal>
    );
}

const styles = StyleSheet.create({
    dialog: { maxHeight: '90%', margin: space.lg, borderRadius: radius.xl, backgroundColor: colours.card },
    content: { gap: GUTTER, padding: space.lg },
});
