/** The last 7 days and today's score. Either opens that day's factors. */
import { memo, startTransition, useCallback, useState } from 'react';

import ScoreCard from '../../components/readiness/ScoreCard';
import { OpenContext } from '../../components/ui/DragSheet';
import FixedText from '../../components/ui/FixedText';
import { useAfterLaunch } from '../../components/ui/useAfterLaunch';
import WeekStrip from '../../components/ui/WeekStrip';
import { useWeek } from '../../hooks/useReadiness';
import { useRoutes } from '../../hooks/useRoutes';
import type { Assessment } from '../../models/assessment';
import type { LocalDate } from '../../models/time';
import FactorSheet from './FactorSheet';

interface ScoresProps {
    week: readonly Assessment[];
    today: Assessment;
    onExplain(date: LocalDate): void;
    onLogNight(date: LocalDate): void;
}

const Scores = memo(function Scores({ week, today, onExplain, onLogNight }: ScoresProps) {
    const routes = useRoutes();
    const days = week.map(({ date, readiness }) => ({
        date,
        spoken: readiness ? `score ${readiness.score}` : 'no score',
        content: (
            <FixedText text={String(readiness?.score ?? '–')} variant="control" tone={readiness ? 'text' : 'soft'} />
        ),
    }));
    return (
        <>
            <WeekStrip days={days} today={today.date} onPick={onExplain} />
            <ScoreCard
                assessment={today}
                onExplain={() => onExplain(today.date)}
                onLogNight={() => onLogNight(today.date)}
                onAddWorkout={() => routes.navigate('Session')}
            />
        </>
    );
});

export default function ScoreSection() {
    const routes = useRoutes();
    const week = useWeek();
    const [explained, setExplained] = useState<LocalDate>();
    const prepared = useAfterLaunch(300);
    const close = useCallback(() => setExplained(undefined), []);
    const logNight = useCallback(
        (date: LocalDate) => {
            routes.navigate('LogNight', { date });
            startTransition(close);
        },
        [routes, close],
    );
    const today = week.at(-1);
    if (!today) return null;

    return (
        <>
            <Scores week={week} today={today} onExplain={setExplained} onLogNight={logNight} />
            {(explained || prepared) && (
                <OpenContext value={explained !== undefined}>
                    <FactorSheet week={week} date={explained ?? today.date} onLogNight={logNight} onClose={close} />
                </OpenContext>
            )}
        </>
    );
}
