/** A spot that Medical is watching: its days sore against the player's norm. */
import { regionTitle } from '../../data/regions';
import type { WatchedSpot } from '../../rules/episodes';
import { countOf } from '../../utils/words';
import PhysioLine from '../body/PhysioLine';
import Card from '../ui/Card';
import Line from '../ui/Line';

function normText({ days, learned }: WatchedSpot['norm']): string {
    return learned
        ? `Your usual here is ${countOf(days, 'day')}`
        : `Set against ${countOf(days, 'day')} until your usual here is known`;
}

export default function SpotCard({ spot }: { spot: WatchedSpot }) {
    const { region, daysSore, daysOpen, norm, flagged, inPain, showPhysio } = spot;
    return (
        <Card label={regionTitle(region)} tone="medical">
            <Line
                icon="calendar-clock"
                tone={inPain ? 'pain' : 'medical'}
                title={inPain ? `${countOf(daysOpen, 'day')} sore or hurting` : `${countOf(daysSore, 'day')} sore`}
                detail={normText(norm)}
            />
            {flagged && <Line icon="flag-variant" tone="amber" title="Flagged as slow to recover" />}
            {showPhysio && <PhysioLine />}
        </Card>
    );
}
