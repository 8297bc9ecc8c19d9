/** Every region of one view as a button, for screen readers and big thumbs. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type RegionId, REGIONS } from '../../../contract/regions';
import { regionsOn, regionTitle } from '../../data/regions';
import type { BodyMark, BodyView } from '../../models/body';
import type { BodyState } from '../../rules/muscles';
import { colours, GUTTER, radius, space } from '../../theme/tokens';
import { capitalise } from '../../utils/words';
import { roomForWords } from '../ui/roomForWords';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

interface Props {
    view: BodyView;
    body: BodyState;
    marks: readonly BodyMark[];
    disabled?: boolean;
    onPick(region: RegionId): void;
}

export default memo(function RegionList({ view, body, marks, disabled, onPick }: Props) {
    return (
        <View style={styles.list}>
            {regionsOn(view).map((region) => {
                const feels = marks.filter((mark) => mark.region === region).map(({ feel }) => feel);
                const states = [...feels, ...(body[region].status === 'recovering' ? ['recovering'] : [])];
                return (
                    <View key={region} style={REGIONS[region].side ? styles.half : styles.whole}>
                        <Touchable
                            aria-label={[regionTitle(region), ...states].join(', ')}
                            disabled={disabled}
                            onPress={() => onPick(region)}
                            style={styles.region}
                        >
                            <Text variant="control">{regionTitle(region)}</Text>
                            {states.length > 0 && <Text variant="caption">{capitalise(states.join(', '))}</Text>}
                        </Touchable>
                    </View>
                );
            })}
        </View>
    );
});

const styles = StyleSheet.create({
    list: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    region: {
        flexGrow: 1,
        minHeight: 56,
        paddingVertical: space.sm,
        paddingHorizontal: GUTTER,
        borderRadius: radius.md,
        backgroundColor: colours.card,
    },
    whole: { width: '100%' },
    half: roomForWords(128),
});
