/** Each place that the player's data can go, and what goes there as the switches now stand. */
import Card from '../../components/ui/Card';
import Line from '../../components/ui/Line';
import { useClub } from '../../hooks/useClub';
import { usePlayer, useProfile } from '../../hooks/usePlayer';
import type { Sharing } from '../../models/club';

const NOTHING = 'Nothing is sent.';

const TO_CLUB: Record<Sharing, string> = {
    on: 'Your name, score, factor points, marked spots, flags, weekly load, bookings and messages. Never notes or raw readings.',
    off: 'No body data is sent.',
    elsewhere: 'This phone sends no body data. The club still has what you shared before.',
    stopping: 'No body data is sent. What you shared is deleted once you are online.',
};

const toneOf = (receiving: boolean) => (receiving ? 'accent' : 'soft');

export default function Destinations() {
    const { email } = usePlayer().account;
    const { shareConsensus, aiEnabled } = useProfile().profile;
    const { heldLink, sharing } = useClub();
    // A club that was left offline stays named until it has let go of the data.
    const club = heldLink?.club;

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
                detail={`Your sign-in${club ? ' and club link' : ''}, as ${email}`}
            />
            <Line
                icon="shield-half-full"
                tone={toneOf(sharing !== 'off')}
                title={club?.name ?? 'Your club'}
                detail={club ? TO_CLUB[sharing] : NOTHING}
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
