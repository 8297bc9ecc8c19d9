/** The club's current notes, with earlier ones on request. */
import { useState } from 'react';
import { View } from 'react-native';

import type { ClubNote } from '../../../contract/team';
import type { LocalDate } from '../../models/time';
import { currentNotes } from '../../rules/matchday';
import { instantText } from '../../utils/format';
import { countOf } from '../../utils/words';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';

export default function ClubNotes({ notes, today }: { notes: ClubNote[]; today: LocalDate }) {
    const [all, setAll] = useState(false);
    const latest = currentNotes(notes, today);
    const earlier = notes.length - latest.length;
    if (notes.length === 0) return null;

    return (
        <Card label="Club note">
            {latest.length === 0 && !all && <Text variant="detail">Nothing new from your club.</Text>}
            {(all ? notes : latest).map(({ id, text, personal, createdAt }) => (
                <View key={id}>
                    <Text>{text}</Text>
                    <Text variant="caption">
                        {personal && 'For you only · '}
                        {instantText(createdAt, today)}
                    </Text>
                </View>
            ))}
            {earlier > 0 && (
                <Button
                    kind="text"
                    label={all ? 'Hide earlier notes' : `Show ${countOf(earlier, 'earlier note')}`}
                    onPress={() => setAll(!all)}
                />
            )}
        </Card>
    );
}
