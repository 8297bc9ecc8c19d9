/** One of today's staff items, with its next step. */
import type { ReactNode } from 'react';

import type { StaffItem } from '../../rules/staffItems';
import Card from '../ui/Card';
import Problem from '../ui/Problem';
import Text from '../ui/Text';

const LABELS: Record<StaffItem['kind'], string> = {
    pain: 'Pain',
    slow: 'Slow recovery',
    upkeep: 'Today’s upkeep',
    load: 'Jump in load',
    sleep: 'Short night',
};

export default function ItemCard({ item, children }: { item: StaffItem; children: ReactNode }) {
    return (
        <Card label={LABELS[item.kind]} tone={item.kind === 'pain' ? 'pain' : item.role}>
            <Text variant="strong">{item.text}</Text>
            <Problem message={item.warning} />
            <Text variant="detail">{item.step}</Text>
            {children}
        </Card>
    );
}
