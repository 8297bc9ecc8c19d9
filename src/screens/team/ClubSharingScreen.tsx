/** The sharing step, after linking or from the switch. It closes if the club that it named is no longer linked. */
import { useEffect, useState } from 'react';

import { useClubLink } from '../../hooks/useClub';
import type { ScreenProps } from '../../models/routes';
import { isSameLink } from '../../rules/membership';
import SharingStep from './SharingStep';

export default function ClubSharingScreen({ navigation }: ScreenProps<'ClubSharing'>) {
    const link = useClubLink();
    const [named] = useState(link);
    const [answered, setAnswered] = useState(false);
    const over = answered || !isSameLink(named, link);

    useEffect(() => {
        if (over) navigation.goBack();
    }, [over, navigation]);

    return named && <SharingStep link={named} onDone={() => setAnswered(true)} onBack={navigation.goBack} />;
}
