/** The Staff tab: how today stands in each of the three rooms, and the way to Consensus. */
import { STAFF_ROLES } from '../../contract/vocabulary';
import CoveredRow from '../components/staff/CoveredRow';
import Card from '../components/ui/Card';
import Line from '../components/ui/Line';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import { DAY_KINDS } from '../data/bands';
import { ROLES } from '../data/roles';
import { usePlan } from '../hooks/usePlan';
import { useRoutes } from '../hooks/useRoutes';
import { useStaffItems, useWatchedSpots } from '../hooks/useStaffItems';
import { useWindDown } from '../hooks/useWindDown';
import { openSummary } from '../rules/staffItems';
import { clockText } from '../utils/format';
import { countOf } from '../utils/words';

export default function StaffScreen() {
    const routes = useRoutes();
    const { items, covered } = useStaffItems();
    const spots = useWatchedSpots();
    const standing = {
        performance: DAY_KINDS[usePlan().plan.today.kind].title,
        medical: spots.length === 0 ? 'No sore spots to watch' : `Watching ${countOf(spots.length, 'spot')}`,
        recovery: `Wind down around ${clockText(useWindDown().time)}`,
    };

    return (
        <Screen title="Staff">
            {covered && <CoveredRow />}
            {STAFF_ROLES.map((role) => {
                const { title, icon } = ROLES[role];
                const detail = openSummary(items, role) ?? 'No open items';
                return (
                    <Card
                        key={role}
                        label={title}
                        tone={role}
                        spoken={`${title} room. ${standing[role]}. ${detail}`}
                        onPress={() => routes.navigate(title)}
                    >
                        <Line icon={icon} tone={role} title={standing[role]} detail={detail} />
                    </Card>
                );
            })}
            <Section title="Shared insights">
                <Row
                    icon="account-group"
                    tone="accent"
                    title="Consensus"
                    detail="What helped similar players"
                    onPress={() => routes.navigate('Consensus')}
                />
            </Section>
        </Screen>
    );
}
