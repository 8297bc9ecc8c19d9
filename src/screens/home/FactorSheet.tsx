/** Why a day scored what it did, with each factor's chart a tap away. */
import { memo, useState } from 'react';

import FactorList from '../../components/readiness/FactorList';
import FactorTrend from '../../components/readiness/FactorTrend';
import Button from '../../components/ui/Button';
import DragSheet from '../../components/ui/DragSheet';
import Text from '../../components/ui/Text';
import { FACTOR_WORDS } from '../../data/factors';
import { useStoredReadiness, useTrend } from '../../hooks/useReadiness';
import type { Assessment, DataFactor } from '../../models/assessment';
import type { LocalDate } from '../../models/time';
import { USUAL_DAYS } from '../../rules/signals';
import { shiftDate } from '../../utils/dates';
import { longDate } from '../../utils/format';
import { capitalise } from '../../utils/words';

interface Props {
    week: readonly Assessment[];
    date: LocalDate;
    onLogNight(date: LocalDate): void;
    onClose(): void;
}

function Trend(props: { factor: DataFactor; assessment: Assessment; isToday: boolean }) {
    return <FactorTrend {...props} points={useTrend(props.factor, props.assessment.date, USUAL_DAYS)} />;
}

export default memo(function FactorSheet({ week, date, onLogNight, onClose }: Props) {
    const [charted, setCharted] = useState<DataFactor>();
    const beforeTheWeek = useStoredReadiness(shiftDate(date, -1));
    const index = week.findIndex((day) => day.date === date);
    const assessment = week[index];
    if (!assessment) return null;

    const { readiness, signals } = assessment;
    const isToday = index === week.length - 1;
    function close() {
        setCharted(undefined);
        onClose();
    }

    if (charted) {
        return (
            <DragSheet title={capitalise(FACTOR_WORDS[charted])} onBack={() => setCharted(undefined)} onClose={close}>
                <Trend factor={charted} assessment={assessment} isToday={isToday} />
            </DragSheet>
        );
    }

    const dayBefore = index === 0 ? beforeTheWeek : week[index - 1]?.readiness;
    const verb = signals.sleep.reading === undefined ? 'Log' : 'Edit';
    return (
        <DragSheet title={readiness ? `Why ${readiness.score}?` : 'No score'} onClose={close}>
            {!isToday && (
                <Text variant="label" tone="accent">
                    {longDate(date)}
                </Text>
            )}
            {readiness ? (
                <FactorList
                    assessment={assessment}
                    readiness={readiness}
                    dayBefore={dayBefore}
                    isToday={isToday}
                    onChart={setCharted}
                />
            ) : (
                <Text tone="soft">A score needs a reading from that night, or a workout in the four weeks before.</Text>
            )}
            <Button
                kind="text"
                icon="bed-outline"
                label={`${verb} ${isToday ? 'last' : 'that'} night`}
                onPress={() => onLogNight(date)}
            />
        </DragSheet>
    );
});
