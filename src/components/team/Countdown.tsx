/** The days to the next match. */
import { View } from 'react-native';

import type { LocalDate } from '../../models/time';
import type { NextMatch } from '../../rules/matchday';
import { instantText } from '../../utils/format';
import { countOf } from '../../utils/words';
import Card from '../ui/Card';
import Line from '../ui/Line';
import Text from '../ui/Text';

interface Props {
    clubName: string;
    match: NextMatch | undefined;
    today: LocalDate;
}

export default function Countdown({ clubName, match, today }: Props) {
    return (
        <Card label="Next match">
            {match ? (
                <View accessible>
                    <Text variant="display" maxFontSizeMultiplier={1.5}>
                        {match.days === 0 ? 'Match today' : `${countOf(match.days, 'day')} to go`}
                    </Text>
                    <Text variant="strong">
                        {clubName} v {match.opponent}
                    </Text>
                    <Text variant="detail">Kick-off: {instantText(match.kickoff, today)}</Text>
                </View>
            ) : (
                <Line title="No match coming up" detail={`The countdown starts when ${clubName} adds one.`} />
            )}
        </Card>
    );
}
