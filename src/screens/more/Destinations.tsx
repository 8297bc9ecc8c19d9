/** Each place that the player's data can go, and what goes there as the switches now stand. */
import Card from '../../components/ui/Card';
import Line from '../../components/ui/Line';
import { usePlayer, useProfile } from '../../hooks/usePlayer';
import { useServerQuery } from '../../hooks/useServerQuery';

const NOTHING = 'Nothing is sent.';

const toneOf = (receiving: boolean) => (receiving ? 'accent' : 'soft');

export default function Destinations() {
    const { email } = usePlayer().account;
    const { shareClub, shareConsensus, aiEnabled } = useProfile().profile;
    const link = useServerQuery('club', {}).data?.link;
    const toClub = shareClub
        ? 'Your name, score, factor points, marked spots, flags, weekly load, bookings and messages. Never notes or raw readings.'
        : 'No body data is sent.';

    return (
        <Card label="Where your data goes">
            <Line
                icon="cellphone"
                tone="accent"
                title="This phone"
                detail="Your readings, scores, marks, notes and workouts."
            />
            <Line
                icon="server-outline"
                tone="accent"
                title="Your account on the server"
                detail={`Your sign-in${link ? ' and club link' : ''}, as ${email}`}
            />
            <Line
                icon="shield-half-full"
                tone={toneOf(shareClub)}
                title={link?.club.name ?? 'Your club'}
                detail={link === null ? `No club is linked. ${NOTHING}` : toClub}
            />
            <Line
                icon="account-multiple-check-outline"
                tone={toneOf(shareConsensus)}
                title="Consensus"
                detail={shareConsensus ? 'Your sport and whether upkeep helped, without your name.' : NOTHING}
            />
            <Line
                icon="chat-question-outline"
                tone={toneOf(aiEnabled)}
                title="The AI"
                detail={aiEnabled ? 'Each question you ask and the facts you pick. The server keeps neither.' : NOTHING}
            />
        </Card>
    );
}
