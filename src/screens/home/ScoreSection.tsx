/** The last 7 days and today's score. Either opens that day's factors. */
import { useState } from 'react';

import ScoreCard from '../../components/readiness/ScoreCard';
import FixedText from '../../components/ui/FixedText';
import WeekStrip from '../../components/ui/WeekStrip';
import { useWeek } from '../../hooks/useReadiness';
import { useRoutes } from '../../hooks/useRoutes';
import type { LocalDate } from '../../models/time';
import FactorSheet from './FactorSheet';

export default function ScoreSection() {
    const routes = useRoutes();
    const week = useWeek();
    const [explained, setExplained] = useState<LocalDate>();
    const today = week.at(-1);
    if (!today) return null;

    function logNight(date: LocalDate) {
        setExplained(undefined);
        routes.navigate('LogNight', { date });
    }

    const days = week.map(({ date, readiness }) => ({
        date,
        spoken: readiness ? `score ${readiness.score}` : 'no score',
        content: (
            <FixedText text={String(readiness?.score ?? '–')} variant="control" tone={readiness ? 'text' : 'soft'} />
        ),
    }));
    return (
        <>
            <WeekStrip days={days} today={today.date} onPick={setExplained} />
            <ScoreCard
                assessment={today}
                onExplain={() => setExplained(today.date)}
                onLogNight={() => logNight(today.date)}
                onAddWorkout={() => routes.navigate('Session')}
            />
            {explained && (
                <FactorSheet
                    week={week}
                    date={explained}
                    onLogNight={() => logNight(explained)}
                    onClose={() => setExplained(undefined)}
                />
            )}
        </>
    );
}
