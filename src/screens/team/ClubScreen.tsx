/** The linked club's settings: sharing, changing club and leaving. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ClubLink } from '../../../contract/club';
import SharedList from '../../components/team/SharedList';
import Confirm from '../../components/ui/Confirm';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useClubLink } from '../../hooks/useClub';
import { useUnsent } from '../../hooks/useOutbox';
import { usePlayer } from '../../hooks/usePlayer';
import type { ScreenProps } from '../../models/routes';
import { countOf } from '../../utils/words';
import ClubSharingSwitch from '../parts/ClubSharingSwitch';
import { LEAVING } from './clubWords';

function Leave({ link }: { link: ClubLink }) {
    const { club } = usePlayer();
    const { length: unsent } = useUnsent(link).unsent;
    const [asking, setAsking] = useState(false);
    const leave = useAction(() => club.withdraw('link').finally(() => setAsking(false)));

    return (
        <>
            <Row icon="exit-to-app" tone="amber" title="Leave club" onPress={() => setAsking(true)} />
            {asking && (
                <Confirm
                    title={`Leave ${link.club.name}?`}
                    text={unsent > 0 ? `${LEAVING} ${countOf(unsent, 'queued message')} will not go.` : LEAVING}
                    confirm="Leave"
                    cancel="Stay"
                    onConfirm={leave.run}
                    onCancel={() => setAsking(false)}
                />
            )}
        </>
    );
}

export default function ClubScreen({ navigation }: ScreenProps<'Club'>) {
    const link = useClubLink();
    const gone = useIsFocused() && !link;
    useEffect(() => {
        if (gone) navigation.goBack();
    }, [gone, navigation]);

    return (
        <Screen title="Your club" onBack={navigation.goBack}>
            {link && (
                <>
                    <Text variant="title">{link.club.name}</Text>
                    <ClubSharingSwitch />
                    <SharedList label="While you share, staff see" />
                    <Row icon="swap-horizontal" title="Change club" onPress={() => navigation.navigate('ClubCode')} />
                    <Leave key={link.club.id} link={link} />
                </>
            )}
        </Screen>
    );
}
