/** The Team tab: the code field, or once linked Matchday, Bookings and Messages. */
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import type { ClubLink } from '../../../contract/club';
import Composer from '../../components/team/Composer';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { useClub, useClubLink } from '../../hooks/useClub';
import { useComposer } from '../../hooks/useOutbox';
import { useRoutes } from '../../hooks/useRoutes';
import { useTeamRefresh } from '../../hooks/useTeamRefresh';
import { useUnread } from '../../hooks/useThread';
import type { TabRoutes } from '../../models/routes';
import Bookings from './Bookings';
import CodeStep from './CodeStep';
import Matchday from './Matchday';
import Messages from './Messages';

const TABS = ['Matchday', 'Bookings', 'Messages'] as const;
type Tab = (typeof TABS)[number];

function TeamPills(choice: { value: Tab; onChange(tab: Tab): void }) {
    const unread = useUnread();
    const options = TABS.map((value) => ({ value, label: value, unread: unread && value === 'Messages' }));
    return <Pills tabs label="Team" options={options} {...choice} />;
}

function Reply({ link }: { link: ClubLink }) {
    return <Composer {...useComposer(link)} canSend={useClub().sharing === 'on'} />;
}

export default function TeamScreen({ route: { params } }: BottomTabScreenProps<TabRoutes, 'Team'>) {
    const link = useClubLink();
    const routes = useRoutes();
    const refresh = useTeamRefresh();
    const [tab, setTab] = useState(params?.tab ?? 'Matchday');
    // The tab bar clears the params, so they only ask for a tab and do not hold it.
    const [asked, setAsked] = useState(params);
    if (params !== asked) {
        setAsked(params);
        if (params) setTab(params.tab);
    }

    if (!link) return <CodeStep title="Team" onRefresh={refresh} onLinked={() => routes.navigate('ClubSharing')} />;

    return (
        <Screen
            key={link.club.id}
            title="Team"
            action={
                <>
                    <Button kind="text" label="Monthly review" onPress={() => routes.navigate('Review')} />
                    <IconButton icon="cog-outline" label="Club settings" onPress={() => routes.navigate('Club')} />
                </>
            }
            top={<TeamPills value={tab} onChange={setTab} />}
            footer={tab === 'Messages' && link.club.messagesOn && <Reply link={link} />}
            ownScroll={tab === 'Messages'}
            onRefresh={refresh}
        >
            {tab === 'Matchday' && <Matchday clubName={link.club.name} />}
            {tab === 'Bookings' && <Bookings link={link} />}
            {tab === 'Messages' && <Messages link={link} />}
        </Screen>
    );
}
