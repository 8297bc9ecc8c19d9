/** The Performance room: why today is what it is, and the 7-day plan to the next match. */
import PlanCard from '../components/staff/PlanCard';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import Row from '../components/ui/Row';
import Text from '../components/ui/Text';
import { DAY_KINDS } from '../data/bands';
import { useNow } from '../hooks/useClock';
import { useMatches } from '../hooks/useClub';
import { usePlan } from '../hooks/usePlan';
import type { ScreenProps } from '../models/routes';
import { nextMatch } from '../rules/matchday';
import { instantText } from '../utils/format';
import Room from './staff/Room';

export default function PerformanceScreen({ navigation }: ScreenProps<'Performance'>) {
    const { today, plan } = usePlan();
    const match = nextMatch(useMatches(), useNow());
    return (
        <Room staff="performance">
            <Card label="Today’s plan" tone="performance">
                <Text variant="display" maxFontSizeMultiplier={1.5}>
                    {DAY_KINDS[plan.today.kind].title}
                </Text>
                <Text variant="detail">{plan.today.why}</Text>
                {plan.basis === 'nothing' && (
                    <Button
                        kind="tonal"
                        icon="plus"
                        label="Log a past workout"
                        onPress={() => navigation.navigate('Session')}
                    />
                )}
            </Card>
            <PlanCard plan={plan} today={today} />
            {match && (
                <Row
                    icon={DAY_KINDS.match.icon}
                    tone="performance"
                    title={`Next match: ${match.opponent}`}
                    detail={instantText(match.kickoff, today)}
                />
            )}
        </Room>
    );
}
