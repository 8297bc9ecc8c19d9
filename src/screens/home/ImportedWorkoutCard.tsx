/** One question about an imported workout: whether it was also added by hand, or else how hard it was. */
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Columns from '../../components/ui/Columns';
import Line from '../../components/ui/Line';
import TenPills from '../../components/ui/TenPills';
import { useSettled } from '../../components/ui/useSettled';
import { SESSION_TYPES } from '../../data/sessionTypes';
import { useToday } from '../../hooks/useClock';
import { useHealth, useWorkoutAnswer, useWorkoutQuestions } from '../../hooks/useHealth';
import type { Session } from '../../models/session';
import { pastDayText } from '../../utils/format';

function headingOf({ type, minutes }: Session) {
    const { icon, label } = SESSION_TYPES[type];
    return { icon, title: `${label}, ${minutes}\u00a0min` };
}

function SameWorkout({ imported, manual }: { imported: Session; manual: Session }) {
    const day = pastDayText(imported.date, useToday());
    const { storeName } = useHealth();
    const answer = useWorkoutAnswer(imported);
    const settled = useSettled();

    return (
        <Card label="Same as the one you added?">
            <Line {...headingOf(imported)} detail={`${day} · from ${storeName}`} />
            <Line {...headingOf(manual)} detail={`${day} · added by you`} />
            <Columns>
                <Button
                    kind="tonal"
                    label="Same workout"
                    disabled={!settled}
                    onPress={() => answer({ deleted: true }, 'Kept the one you added')}
                />
                <Button
                    kind="tonal"
                    label="Keep both"
                    disabled={!settled}
                    onPress={() => answer({ separate: true }, 'Both workouts count')}
                />
            </Columns>
        </Card>
    );
}

function HowHard({ workout }: { workout: Session }) {
    const day = pastDayText(workout.date, useToday());
    const answer = useWorkoutAnswer(workout);
    const settled = useSettled();
    const rate = (rpe: number) => answer({ rpe, rpeFrom: 'player' }, `Effort saved as ${rpe}`);

    return (
        <Card label="How hard was it?">
            <Line
                {...headingOf(workout)}
                detail={`${day} · estimated\u00a0${workout.rpe}`}
                end={
                    <Button
                        kind="text"
                        label="Confirm"
                        spoken={`Confirm effort ${workout.rpe}`}
                        disabled={!settled}
                        onPress={() => rate(workout.rpe)}
                    />
                }
            />
            <TenPills
                label="Effort"
                ends={['very easy', 'all out']}
                value={workout.rpe}
                disabled={!settled}
                onChange={rate}
            />
        </Card>
    );
}

export default function ImportedWorkoutCard() {
    const { lookAlike, unrated } = useWorkoutQuestions();
    if (lookAlike) return <SameWorkout key={lookAlike.imported.id} {...lookAlike} />;
    return unrated ? <HowHard key={unrated.id} workout={unrated} /> : null;
}
