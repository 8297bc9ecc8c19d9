/** How far the first read of the health store has got. */
import { StyleSheet, View } from 'react-native';

import Card from '../../components/ui/Card';
import Line from '../../components/ui/Line';
import { FIRST_READ_WEEKS } from '../../rules/health/ranges';
import { colours, radius } from '../../theme/tokens';

const TITLE = `Reading your last ${FIRST_READ_WEEKS} weeks`;

export default function ReadProgress({ progress }: { progress: number }) {
    const percent = Math.round(progress * 100);
    return (
        <Card>
            <Line icon="heart-pulse" tone="accent" title={TITLE} detail="Newest first. You can carry on." />
            <View
                accessible
                role="progressbar"
                aria-label={TITLE}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                style={styles.track}
            >
                <View style={[styles.done, { width: `${percent}%` }]} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    track: { borderRadius: radius.round, backgroundColor: colours.control },
    done: { height: 4, minWidth: 8, borderRadius: radius.round, backgroundColor: colours.accent },
});
