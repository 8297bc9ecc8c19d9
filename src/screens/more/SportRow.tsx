/** The player's sport, changed in a sheet. */
import { useState } from 'react';

import { type Sport, SPORTS } from '../../../contract/vocabulary';
import Pills from '../../components/ui/Pills';
import Problem from '../../components/ui/Problem';
import Row from '../../components/ui/Row';
import Sheet from '../../components/ui/Sheet';
import Text from '../../components/ui/Text';
import { useSettled } from '../../components/ui/useSettled';
import { SESSION_TYPES } from '../../data/sessionTypes';
import { useAction } from '../../hooks/useAction';
import { useProfile } from '../../hooks/usePlayer';

const OPTIONS = SPORTS.map((value) => ({ value, label: SESSION_TYPES[value].label }));

function SportSheet({ onClose }: { onClose(): void }) {
    const { profile, change } = useProfile();
    const settled = useSettled();
    const pick = useAction((sportType: Sport) => change({ sportType }).then(onClose), { inline: true });
    return (
        <Sheet title="Your sport" onClose={onClose}>
            <Text variant="detail">It sets the group that your Consensus answers count towards.</Text>
            <Pills label="Sport" options={OPTIONS} value={profile.sportType} disabled={!settled} onChange={pick.run} />
            <Problem message={pick.problem} />
        </Sheet>
    );
}

export default function SportRow() {
    const { sportType } = useProfile().profile;
    const [picking, setPicking] = useState(false);
    const sport = sportType && SESSION_TYPES[sportType];
    return (
        <>
            <Row
                icon={sport?.icon ?? 'run'}
                title="Sport"
                detail={sport?.label ?? 'Not chosen'}
                onPress={() => setPicking(true)}
            />
            {picking && <SportSheet onClose={() => setPicking(false)} />}
        </>
    );
}
