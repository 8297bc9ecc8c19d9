/** The Medical room: each sore or painful spot against the player's own recovery norm. */
import { Fragment } from 'react';

import UrgentSigns from '../components/body/UrgentSigns';
import SpotCard from '../components/staff/SpotCard';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import EmptyState from '../components/ui/EmptyState';
import Section from '../components/ui/Section';
import { ROLES } from '../data/roles';
import { urgentSigns } from '../data/urgentSigns';
import { useWatchedSpots } from '../hooks/useStaffItems';
import type { ScreenProps } from '../models/routes';
import Room from './staff/Room';

export default function MedicalScreen({ navigation }: ScreenProps<'Medical'>) {
    const spots = useWatchedSpots();
    return (
        <Room staff="medical">
            {spots.length === 0 ? (
                <Card>
                    <EmptyState
                        icon={ROLES.medical.icon}
                        tone="medical"
                        title="No sore spots to watch"
                        text="Mark a spot sore, and Medical tells you if it lasts longer than is usual for you."
                    >
                        <Button
                            kind="text"
                            tone="medical"
                            label="Mark a spot"
                            onPress={() => navigation.navigate('BodyMap')}
                        />
                    </EmptyState>
                </Card>
            ) : (
                <Section title="Watched spots">
                    {spots.map((spot) => (
                        <Fragment key={spot.region}>
                            <SpotCard spot={spot} />
                            {!spot.inPain && urgentSigns(spot.region).leads && <UrgentSigns region={spot.region} />}
                        </Fragment>
                    ))}
                </Section>
            )}
        </Room>
    );
}
