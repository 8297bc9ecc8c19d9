/** The club's note, the countdown, and the body set against kick-off. */
import { DISCLAIMER } from '../../../contract/vocabulary';
import ClubNotes from '../../components/team/ClubNotes';
import Countdown from '../../components/team/Countdown';
import RecoveringCard from '../../components/team/RecoveringCard';
import Card from '../../components/ui/Card';
import Line from '../../components/ui/Line';
import Remote from '../../components/ui/Remote';
import Text from '../../components/ui/Text';
import { regionTitle } from '../../data/regions';
import { useNow, useToday } from '../../hooks/useClock';
import { useTeamQuery } from '../../hooks/useClub';
import { useOpenMarks } from '../../hooks/useMarks';
import { useSessions } from '../../hooks/usePlayer';
import { useWatchedSpots } from '../../hooks/useStaffItems';
import { nextMatch, recoveringAgainst } from '../../rules/matchday';

function OpenPain() {
    const pains = useOpenMarks().filter(({ feel }) => feel === 'pain');
    if (pains.length === 0) return null;
    return (
        <Card label="Open pain" tone="pain">
            {pains.map(({ id, region, severity }) => (
                <Line
                    key={id}
                    icon="flash"
                    tone="pain"
                    title={regionTitle(region)}
                    detail={`Severity ${severity} of 10`}
                />
            ))}
            <Text variant="detail">Pain has no countdown. Talk to a physio or doctor about it.</Text>
        </Card>
    );
}

export default function Matchday({ clubName }: { clubName: string }) {
    const matches = useTeamQuery('matches', {});
    const notes = useTeamQuery('notes', {});
    const sessions = useSessions();
    const slow = useWatchedSpots().filter(({ flagged, inPain }) => flagged && !inPain);
    const now = useNow();
    const today = useToday();
    const match = nextMatch(matches.data ?? [], now);

    const both = {
        // Waiting for the note keeps it from pushing the countdown down a moment later.
        data: notes.data || notes.error ? matches.data : undefined,
        error: matches.error ?? notes.error,
        refetch: () => [matches.refetch(), notes.refetch()],
    };
    return (
        <Remote query={both}>
            {() => (
                <>
                    <ClubNotes notes={notes.data ?? []} today={today} />
                    <Countdown clubName={clubName} match={match} today={today} />
                    <OpenPain />
                    <RecoveringCard slow={slow} groups={recoveringAgainst(match, sessions, now)} today={today} />
                    <Text variant="caption" centred>
                        {DISCLAIMER}
                    </Text>
                </>
            )}
        </Remote>
    );
}
