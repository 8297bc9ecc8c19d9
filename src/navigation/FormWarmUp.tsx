/** Draws one unseen field after launch. The first to be drawn loads the form libraries, which no tap should wait for. */
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAfterLaunch } from '../components/ui/useAfterLaunch';
import { useCheckedFields } from '../hooks/useCheckedForm';
import { noteForm } from '../rules/forms';
import NoteField from '../screens/body/NoteField';

function UnseenField({ onDrawn }: { onDrawn(): void }) {
    const { control } = useCheckedFields(noteForm, { note: '' });
    useEffect(onDrawn, [onDrawn]);
    return (
        <View style={styles.unseen}>
            <NoteField control={control} />
        </View>
    );
}

export default function FormWarmUp() {
    const [drawn, setDrawn] = useState(false);
    return useAfterLaunch(500) && !drawn && <UnseenField onDrawn={() => setDrawn(true)} />;
}

const styles = StyleSheet.create({
    unseen: { display: 'none' },
});
