/** Spots that are slow to recover, then each recovering region with whether its 48 hours end before kick-off. */
import { StyleSheet, View } from 'react-native';

import { regionTitle } from '../../data/regions';
import type { LocalDate } from '../../models/time';
import type { WatchedSpot } from '../../rules/episodes';
import type { RecoveringGroup } from '../../rules/matchday';
import { colours, radius, space } from '../../theme/tokens';
import { instantText } from '../../utils/format';
import { countOf } from '../../utils/words';
import Card from '../ui/Card';
import Line from '../ui/Line';
import Text from '../ui/Text';

interface Props {
    slow: WatchedSpot[];
    groups: RecoveringGroup[];
    today: LocalDate;
}

function titleOf({ beforeKickoff }: RecoveringGroup): string {
    if (beforeKickoff === undefined) return '48 hours end';
    return `48 hours end ${beforeKickoff ? 'before' : 'after'} kick-off`;
}

export default function RecoveringCard({ slow, groups, today }: Props) {
    return (
        <Card label="Still recovering" tone="recovering">
            {slow.map(({ region, daysSore }) => (
                <Line
                    key={region}
                    icon="flag-variant"
                    tone="recovering"
                    title={regionTitle(region)}
                    detail={`Slow to recover: ${countOf(daysSore, 'day')} sore`}
                />
            ))}
            {groups.length === 0 && <Text variant="detail">No hard session in the last 48 hours.</Text>}
            {groups.map((group) => (
                <View key={group.until} role="group" aria-label={titleOf(group)} style={styles.group}>
                    <Line
                        icon={group.beforeKickoff === false ? 'clock-alert-outline' : 'clock-outline'}
                        tone={group.beforeKickoff === false ? 'recovering' : 'soft'}
                        title={titleOf(group)}
                        detail={instantText(group.until, today)}
                    />
                    <View style={styles.regions}>
                        {group.regions.map((region) => (
                            <Text key={region} variant="control" style={styles.region}>
                                {regionTitle(region)}
                            </Text>
                        ))}
                    </View>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    group: { gap: space.sm },
    regions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    region: {
        paddingVertical: space.xs,
        paddingHorizontal: space.sm,
        borderRadius: radius.sm,
        backgroundColor: colours.control,
    },
});
