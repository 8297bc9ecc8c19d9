/** The player's bookings with club staff, and the slots that are open. */
import { useState } from 'react';

import type { ClubLink } from '../../../contract/club';
import type { Slot } from '../../../contract/team';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Confirm from '../../components/ui/Confirm';
import EmptyState from '../../components/ui/EmptyState';
import Line from '../../components/ui/Line';
import Remote from '../../components/ui/Remote';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';
import { useSettled } from '../../components/ui/useSettled';
import { useNow, useToday } from '../../hooks/useClock';
import { useClub, useTeamQuery } from '../../hooks/useClub';
import { useRoutes } from '../../hooks/useRoutes';
import { useSlotChange } from '../../hooks/useSlotChange';
import { hasEnded, hasStarted } from '../../rules/slots';
import { instantText } from '../../utils/format';
import { capitalise, durationOf } from '../../utils/words';
import ClubSharingSwitch from '../parts/ClubSharingSwitch';

const SLOTS_AT_A_TIME = 20;

interface SlotProps {
    link: ClubLink;
    slot: Slot;
    started: boolean;
    sharing: boolean;
}

function SlotCard({ link, slot, started, sharing }: SlotProps) {
    const routes = useRoutes();
    const settled = useSettled();
    const change = useSlotChange(link, slot);
    const [asking, setAsking] = useState(false);
    const when = instantText(slot.start, useToday());
    const role = capitalise(slot.staffRole);
    const label = slot.mine ? 'Cancel' : 'Book';

    function onPress() {
        if (slot.mine) setAsking(true);
        else if (sharing) void change.run();
        else routes.navigate('ClubSharing');
    }

    return (
        <Card>
            <Line
                title={when}
                detail={`${role} · ${durationOf(slot.minutes)}`}
                end={
                    started ? (
                        <Text variant="control" tone="soft">
                            Started
                        </Text>
                    ) : (
                        <Button
                            kind="tonal"
                            tone={slot.mine ? 'amber' : 'accent'}
                            label={label}
                            spoken={`${label} ${role}, ${when}`}
                            busy={change.busy}
                            disabled={!settled}
                            onPress={onPress}
                        />
                    )
                }
            />
            {asking && !started && (
                <Confirm
                    title="Cancel this booking?"
                    text={`${role}, ${when}. Someone else can then book it.`}
                    confirm="Cancel booking"
                    cancel="Keep it"
                    onConfirm={() => {
                        setAsking(false);
                        void change.run();
                    }}
                    onCancel={() => setAsking(false)}
                />
            )}
        </Card>
    );
}

function Slots({ link, slots }: { link: ClubLink; slots: Slot[] }) {
    const sharing = useClub().sharing === 'on';
    const now = useNow();
    const [shown, setShown] = useState(SLOTS_AT_A_TIME);
    const mine = slots.filter((slot) => slot.mine && !hasEnded(slot, now));
    const open = slots.filter((slot) => !slot.mine && !hasStarted(slot, now));
    // A booking moves the cards, so each starts afresh and ignores the second half of a double tap.
    const card = (slot: Slot) => (
        <SlotCard
            key={`${slot.id} ${mine.length}`}
            link={link}
            slot={slot}
            started={hasStarted(slot, now)}
            sharing={sharing}
        />
    );

    return (
        <>
            {!sharing && <ClubSharingSwitch offDetail="Turn this on to book." />}
            {mine.length > 0 && (
                <Section title="Your bookings" tone="accent">
                    {mine.map(card)}
                </Section>
            )}
            {open.length > 0 ? (
                <Section title="Open slots">{open.slice(0, shown).map(card)}</Section>
            ) : (
                <EmptyState
                    icon="calendar-blank-outline"
                    title="No open slots"
                    text="They show here when your club’s staff add them."
                />
            )}
            {open.length > shown && (
                <Button kind="text" label="Show later slots" onPress={() => setShown(shown + SLOTS_AT_A_TIME)} />
            )}
        </>
    );
}

export default function Bookings({ link }: { link: ClubLink }) {
    return <Remote query={useTeamQuery('slots', {})}>{(slots) => <Slots link={link} slots={slots} />}</Remote>;
}
