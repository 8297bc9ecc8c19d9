/** The Recovery room: tonight's wind-down, its reminder and the last 7 nights. */
import { useState } from 'react';

import NightsCard from '../components/recovery/NightsCard';
import WindDownCard from '../components/recovery/WindDownCard';
import Row from '../components/ui/Row';
import { useAssessment, useTrend } from '../hooks/useReadiness';
import { useWindDown } from '../hooks/useWindDown';
import type { ScreenProps } from '../models/routes';
import { clockText } from '../utils/format';
import ReminderSwitch from './parts/ReminderSwitch';
import WakeTimeSheet from './parts/WakeTimeSheet';
import Room from './staff/Room';

export default function RecoveryScreen({ navigation }: ScreenProps<'Recovery'>) {
    const { date, signals } = useAssessment();
    const nights = useTrend('sleep', date, 7);
    const windDown = useWindDown();
    const [editing, setEditing] = useState(false);

    return (
        <Room staff="recovery">
            <WindDownCard windDown={windDown} />
            <Row
                icon="alarm"
                tone="recovery"
                title="Wake time"
                value={clockText(windDown.wakeTime)}
                onPress={() => setEditing(true)}
            />
            <ReminderSwitch title="Remind me" />
            <NightsCard nights={nights} sleep={signals.sleep} onLog={() => navigation.navigate('LogNight', { date })} />
            {editing && <WakeTimeSheet wakeTime={windDown.wakeTime} onClose={() => setEditing(false)} />}
        </Room>
    );
}
