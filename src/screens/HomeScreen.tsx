/** Today at a glance. Each section reads its own data and shows itself only when it applies. */
import { Children, type ReactNode } from 'react';

import Boundary from '../components/ui/Boundary';
import Screen from '../components/ui/Screen';
import { useToday } from '../hooks/useClock';
import { usePlayer } from '../hooks/usePlayer';
import { longDate } from '../utils/format';
import BodySection from './home/BodySection';
import Disagreement from './home/Disagreement';
import HealthNotices from './home/HealthNotices';
import ImportedWorkoutCard from './home/ImportedWorkoutCard';
import ScoreSection from './home/ScoreSection';
import StaffSummary from './home/StaffSummary';
import StillOpenCards from './home/StillOpenCards';
import StorageNotices from './home/StorageNotices';
import WakeTimeCard from './home/WakeTimeCard';
import ReviewCard from './team/ReviewCard';

function EachGuarded({ children }: { children: ReactNode }) {
    return Children.map(children, (section) => <Boundary>{section}</Boundary>);
}

export default function HomeScreen() {
    const { health } = usePlayer();
    const today = useToday();
    // Keyed so that each day opens at its score, wherever the last was left scrolled.
    return (
        <Screen key={today} title={longDate(today)} onRefresh={() => health.getState().refresh()}>
            <EachGuarded>
                <StorageNotices />
                <ScoreSection />
                <StillOpenCards />
                <HealthNotices />
                <Disagreement />
                <BodySection />
                <StaffSummary />
                <ReviewCard />
                <ImportedWorkoutCard />
                <WakeTimeCard />
            </EachGuarded>
        </Screen>
    );
}
