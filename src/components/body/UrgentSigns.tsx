/** When to get urgent help for one region. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RegionId } from '../../../contract/regions';
import { urgentSigns } from '../../data/urgentSigns';
import { space } from '../../theme/tokens';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

export default memo(function UrgentSigns({ region }: { region: RegionId }) {
    return (
        <Card label="Get urgent help with" tone="amber">
            {urgentSigns(region).signs.map((sign) => (
                <View key={sign} style={styles.sign}>
                    <Icon name="alert-outline" size={20} tone="amber" />
                    <Text variant="detail" tone="text">
                        {sign}
                    </Text>
                </View>
            ))}
        </Card>
    );
});

const styles = StyleSheet.create({
    sign: { flexDirection: 'row', gap: space.sm },
});
