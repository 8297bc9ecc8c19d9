/** Where the player's data goes, then the switches that decide it, their settings and their account. */
import { DISCLAIMER } from '../../contract/vocabulary';
import Card from '../components/ui/Card';
import Line from '../components/ui/Line';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import { useHealth } from '../hooks/useHealth';
import { useRoutes } from '../hooks/useRoutes';
import { standingOf } from './health/healthWords';
import AccountRows from './more/AccountRows';
import Destinations from './more/Destinations';
import SharingSwitches from './more/SharingSwitches';
import SportRow from './more/SportRow';
import ReminderSwitch from './parts/ReminderSwitch';

export default function MoreScreen() {
    const routes = useRoutes();
    const health = standingOf(useHealth());

    return (
        <Screen title="More">
            <Destinations />
            <Section title="Sharing">
                <SharingSwitches />
            </Section>
            <Section title="Notifications">
                <ReminderSwitch title="Wind-down reminder" />
            </Section>
            <Section title="You">
                <Row
                    icon="heart-pulse"
                    title="Health data"
                    detail={health.title}
                    onPress={() => routes.navigate('Health')}
                />
                <SportRow />
            </Section>
            <Section title="Good to know">
                <Card>
                    <Line icon="medical-bag" title="Not medical advice" detail={DISCLAIMER} />
                    <Line icon="cancel" title="No ads" detail="Your data is never sold, either." />
                    <Line
                        icon="cloud-off-outline"
                        title="History lives on this phone only"
                        detail="It is not in your phone’s backups. It goes if you remove the app, and does not move to a new phone."
                    />
                </Card>
            </Section>
            <Section title="Account">
                <AccountRows />
            </Section>
        </Screen>
    );
}
