/** The club sharing switch. It is on whenever the server is sharing, even if this phone sends nothing. */
import Row from '../../components/ui/Row';
import { useAction } from '../../hooks/useAction';
import { useClub } from '../../hooks/useClub';
import { usePlayer } from '../../hooks/usePlayer';
import { useRoutes } from '../../hooks/useRoutes';
import type { Sharing } from '../../models/club';

/** `offDetail` says what is waiting behind the switch. */
export default function ClubSharingSwitch({ offDetail }: { offDetail?: string }) {
    const { club } = usePlayer();
    const { heldLink, link, sharing } = useClub();
    const routes = useRoutes();
    const turnOff = useAction(() => club.withdraw('sharing'));
    const turnOn = () => routes.navigate(link ? 'ClubSharing' : 'ClubCode');

    const name = heldLink?.club.name;
    const unlinked =
        heldLink === undefined
            ? 'Off on this phone. Go online to see whether you have a club.'
            : 'Off. Link a club with its code first.';
    const details: Record<Sharing, string> = {
        on: `${name} gets a summary of each day. Switch off to delete them.`,
        elsewhere: `${name} still has what you shared before. Switching off deletes it.`,
        stopping: `Off. What ${name} has is deleted as soon as you are online.`,
        off: link ? (offDetail ?? `Off. ${name} sees nothing about your body.`) : unlinked,
    };

    return (
        <>
            <Row
                icon="shield-half-full"
                tone="accent"
                title="Share with my club"
                detail={details[sharing]}
                toggle={{
                    on: sharing === 'on' || sharing === 'elsewhere',
                    onChange: (on) => (on ? turnOn() : turnOff.run()),
                }}
            />
            {sharing === 'elsewhere' && (
                <Row
                    icon="cellphone"
                    tone="amber"
                    title="Share from this phone"
                    detail="It sends nothing until you agree here too."
                    onPress={turnOn}
                />
            )}
        </>
    );
}
