/** Consensus: what helped similar players, with players' answers kept apart from research. */
import { type Pattern, SMALLEST_SAMPLE } from '../../contract/consensus';
import PatternCard from '../components/staff/PatternCard';
import EmptyState from '../components/ui/EmptyState';
import Remote from '../components/ui/Remote';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import Text from '../components/ui/Text';
import { useServerQuery } from '../hooks/useServerQuery';
import type { ScreenProps } from '../models/routes';

const THRESHOLD = `A pattern shows once ${SMALLEST_SAMPLE} people have answered.`;

const SOURCES = [
    { source: 'users', title: 'From Limberday players' },
    { source: 'research', title: 'From research' },
] as const;

function Patterns({ patterns }: { patterns: Pattern[] }) {
    if (patterns.length === 0) return <EmptyState icon="account-group" title="No patterns yet" text={THRESHOLD} />;
    return (
        <>
            <Text variant="detail">What people say helped them recover. It is their opinion, not proof.</Text>
            {SOURCES.map(({ source, title }) => {
                const own = patterns.filter((pattern) => pattern.source === source);
                return (
                    <Section key={source} title={title}>
                        {own.length === 0 && <Text variant="detail">None yet. {THRESHOLD}</Text>}
                        {own.map((pattern) => (
                            <PatternCard key={pattern.id} pattern={pattern} />
                        ))}
                    </Section>
                );
            })}
        </>
    );
}

export default function ConsensusScreen({ navigation }: ScreenProps<'Consensus'>) {
    const query = useServerQuery('consensus', {});
    return (
        <Screen title="Consensus" onBack={navigation.goBack} onRefresh={query.refetch}>
            <Remote query={query}>{(patterns) => <Patterns patterns={patterns} />}</Remote>
        </Screen>
    );
}
