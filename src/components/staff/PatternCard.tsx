/** One Consensus pattern, in its own wording, with its sample size and source. */
import type { Pattern } from '../../../contract/consensus';
import { numberText } from '../../utils/format';
import Card from '../ui/Card';
import Line from '../ui/Line';
import Text from '../ui/Text';

const SOURCES = {
    users: { icon: 'account-group', name: 'Limberday players' },
    research: { icon: 'book-open-variant', name: 'Published research' },
} as const;

export default function PatternCard({ pattern }: { pattern: Pattern }) {
    const { intervention, helpedPct, wording, cohort, n, source, citation } = pattern;
    return (
        <Card label={intervention}>
            <Line
                icon={SOURCES[source].icon}
                title={`${helpedPct}% ${wording}`}
                detail={`${cohort} · sample of ${numberText(n)}`}
            />
            <Text variant="caption">Source: {citation ?? SOURCES[source].name}</Text>
        </Card>
    );
}
