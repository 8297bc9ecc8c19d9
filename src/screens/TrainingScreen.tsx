/** Weekly load against the player's own normal, and the workouts behind it. */
import { useCallback } from 'react';

import SessionList from '../components/training/SessionList';
import WeeksCard from '../components/training/WeeksCard';
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import Loading from '../components/ui/Loading';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import { useToday } from '../hooks/useClock';
import { useRoutes } from '../hooks/useRoutes';
import { useSessionHistory, useWeeklyLoad } from '../hooks/useTraining';
import type { Session } from '../models/session';
import StorageNotices from './home/StorageNotices';

export default function TrainingScreen() {
    const routes = useRoutes();
    const today = useToday();
    const chart = useWeeklyLoad();
    const { sessions, readOlder } = useSessionHistory();
    const open = useCallback((session: Session) => routes.navigate('Session', { session }), [routes]);
    const add = <Button icon="plus" label="Add a workout" onPress={() => routes.navigate('Session')} />;

    if (!chart || sessions.length === 0) {
        return (
            <Screen title="Training" footer={add}>
                <StorageNotices />
                {chart ? (
                    <EmptyState
                        icon="chart-bar"
                        title="No workouts yet"
                        text="Add one to start building your normal. Each week is compared with your own, never with a target."
                    />
                ) : (
                    <Loading />
                )}
            </Screen>
        );
    }
    return (
        <Screen title="Training" footer={add} ownScroll>
            <SessionList sessions={sessions} today={today} onOpen={open} onEndReached={readOlder}>
                <StorageNotices />
                <WeeksCard chart={chart} />
                <Section title="Workouts">{null}</Section>
            </SessionList>
        </Screen>
    );
}
