/** The five kinds of health data, what each is for, and where they go. */
import Card from '../../components/ui/Card';
import Line from '../../components/ui/Line';
import Text from '../../components/ui/Text';
import { HEALTH_KINDS, type HealthKind, type HealthReport } from '../../models/health';
import { capitalise } from '../../utils/words';
import { KIND_WORDS } from './healthWords';

/** Only a read that finished can say that a kind has nothing. */
function outcomeOf(kind: HealthKind, { status, refused, found }: HealthReport): string | undefined {
    if (!['ok', 'partial'].includes(status)) return undefined;
    if (refused.includes(kind)) return 'Off';
    return found.includes(kind) ? 'Found' : 'None';
}

export default function KindList({ report }: { report?: HealthReport }) {
    return (
        <>
            <Card label="What Limberday reads">
                {HEALTH_KINDS.map((kind) => {
                    const { name, icon, use } = KIND_WORDS[kind];
                    const outcome = report && outcomeOf(kind, report);
                    const end = outcome && (
                        <Text variant="tag" tone={outcome === 'Found' ? 'accent' : 'soft'}>
                            {outcome}
                        </Text>
                    );
                    return <Line key={kind} icon={icon} title={capitalise(name)} detail={use} end={end} />;
                })}
            </Card>
            <Text variant="detail">
                Limberday only reads, and never writes. Your data stays on this phone unless you choose to share it.
            </Text>
        </>
    );
}
