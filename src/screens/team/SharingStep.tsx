/** Names the club, lists what it would see, and asks. It is the only way to turn sharing on. */
import * as z from 'zod';

import { type ClubLink, playerName } from '../../../contract/club';
import SharedList from '../../components/team/SharedList';
import Button from '../../components/ui/Button';
import Field from '../../components/ui/Field';
import Problem from '../../components/ui/Problem';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { useSettled } from '../../components/ui/useSettled';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useClub } from '../../hooks/useClub';
import { usePlayer } from '../../hooks/usePlayer';

const nameForm = z.object({ playerName });

interface Props {
    link: ClubLink;
    /** Called after either answer. */
    onDone(): void;
    onBack?(): void;
}

export default function SharingStep({ link, onDone, onBack }: Props) {
    const { club } = usePlayer();
    const { sharing } = useClub();
    const settled = useSettled();
    const form = useCheckedForm(nameForm, { playerName: link.playerName ?? '' }, (values) =>
        club.share(link, values.playerName).then(onDone),
    );

    const footer = (
        <>
            <Problem message={form.problem} />
            <Button label="Share" busy={form.busy} disabled={!settled} onPress={form.submit} />
            <Button kind="text" label="Not now" disabled={!settled || form.busy} onPress={onDone} />
        </>
    );
    return (
        <Screen title="Club sharing" onBack={onBack} footer={footer}>
            <Text role="heading" variant="subheading">
                Share with {link.club.name}?
            </Text>
            <Text variant="detail">
                {sharing === 'elsewhere' &&
                    'The club still has what you shared before. This phone sends nothing until you agree. '}
                Sharing also lets you book and send messages. Switch it off at any time and your shared days are
                deleted.
            </Text>
            <SharedList label="Staff would see, from today" />
            <Field
                control={form.control}
                name="playerName"
                label="Name your club knows you by"
                autoCapitalize="words"
                autoComplete="name"
            />
        </Screen>
    );
}
