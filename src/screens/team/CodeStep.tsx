/** Asks for a club's code: on the first run, in the empty Team tab, and from the sharing switch. */
import type { ComponentProps } from 'react';

import type { ClubLink } from '../../../contract/club';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Field from '../../components/ui/Field';
import Line from '../../components/ui/Line';
import Problem from '../../components/ui/Problem';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { useClub } from '../../hooks/useClub';
import { useClubCodeForm } from '../../hooks/useClubCodeForm';
import { LEAVING } from './clubWords';

interface Props extends Omit<ComponentProps<typeof Screen>, 'children'> {
    onLinked?(link: ClubLink): void;
}

export default function CodeStep({ onLinked, footer, ...screen }: Props) {
    const { heldLink, withdrawal, link } = useClub();
    const form = useClubCodeForm(onLinked);
    const name = heldLink?.club.name;

    return (
        <Screen
            {...screen}
            footer={
                <>
                    <Button label={link ? 'Leave and link' : 'Link club'} busy={form.busy} onPress={form.submit} />
                    {footer}
                </>
            }
        >
            <Text>Enter the code from your coach or physio. Linking shares nothing about your body.</Text>
            <Field
                control={form.control}
                name="code"
                label="Club code"
                hint="8 letters and numbers"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="go"
                onSubmitEditing={form.submit}
            />
            <Problem message={form.problem} />
            {withdrawal === 'link' && (
                <Row
                    icon="cloud-sync-outline"
                    tone="amber"
                    title={`Leaving ${name}`}
                    detail="What you shared is deleted as soon as you are online."
                />
            )}
            {link ? (
                <Row
                    icon="alert-outline"
                    tone="amber"
                    title={`You will leave ${name}`}
                    detail={`${LEAVING} Drafts and queued messages are discarded.`}
                />
            ) : (
                <Card label="With a club">
                    <Line icon="timer-outline" title="Matchday" detail="Your recovery against the next kick-off" />
                    <Line icon="calendar-check" title="Bookings" detail="Time with staff, if your club offers it" />
                    <Line icon="message-outline" title="Messages" detail="Your club and its physio, if turned on" />
                </Card>
            )}
        </Screen>
    );
}
