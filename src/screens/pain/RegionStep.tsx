/** Where it hurts. Front and back show together, so that any region is one tap. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RegionId } from '../../../contract/regions';
import BodyPicker from '../../components/body/BodyPicker';
import ListToggle from '../../components/body/ListToggle';
import RegionList from '../../components/body/RegionList';
import Prompt from '../../components/ui/Prompt';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';
import { useSettled } from '../../components/ui/useSettled';
import { DRAWINGS } from '../../data/figures';
import { useBodyState, useOpenMarks } from '../../hooks/useMarks';
import { useProfile } from '../../hooks/usePlayer';
import { BODY_VIEWS } from '../../models/body';
import { GUTTER, space } from '../../theme/tokens';

export default function RegionStep({ onPick }: { onPick(region: RegionId): void }) {
    const { figure } = useProfile().profile;
    const marks = useOpenMarks();
    const picker = { body: useBodyState(), disabled: !useSettled(), onPick };
    const [listed, setListed] = useState(false);

    return (
        <>
            <Prompt text="Where is it?" variant="display" />
            {!listed && (
                <View style={styles.views}>
                    {BODY_VIEWS.map((view) => (
                        <View key={view} style={styles.view}>
                            <View style={styles.figure}>
                                <BodyPicker {...picker} small drawing={DRAWINGS[figure][view]} view={view} />
                            </View>
                            <Text variant="label" centred>
                                {view}
                            </Text>
                        </View>
                    ))}
                </View>
            )}
            <ListToggle listed={listed} disabled={picker.disabled} onChange={setListed} />
            {listed &&
                BODY_VIEWS.map((view) => (
                    <Section key={view} title={view}>
                        <RegionList {...picker} view={view} marks={marks} />
                    </Section>
                ))}
        </>
    );
}

const styles = StyleSheet.create({
    views: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs, marginHorizontal: -GUTTER },
    view: { flex: 1, gap: space.xs },
    figure: { aspectRatio: 0.5 },
});
