/** A workout's length and rating, and removing the copies that appear when several apps record it. */
import type { Span, ValueSample, WorkoutSample } from '../../models/health';
import { MINUTE_MS } from '../../utils/dates';
import { byStart, lengthOf, overlapOf } from './samples';

/** Two spans are one workout when they overlap by half of the shorter. */
export function isSameWorkout(a: Span, b: Span): boolean {
    const overlap = overlapOf(a, b);
    return overlap > 0 && overlap >= Math.min(lengthOf(a), lengthOf(b)) / 2;
}

export function workoutMinutes(workout: WorkoutSample): number {
    const elapsed = lengthOf(workout) / MINUTE_MS;
    // Some apps leave the active time at zero.
    return Math.round(Math.min(elapsed, workout.activeMinutes || elapsed));
}

/** The store's rating, if it is on the app's scale. A store can hold a zero or a fraction. */
export function storeRating({ rpe = 0 }: Pick<WorkoutSample, 'rpe'>): number | undefined {
    const rating = Math.round(rpe);
    return rating >= 1 && rating <= 10 ? rating : undefined;
}

/** For a store that keeps efforts apart from workouts: the usable one that best fits the workout's span. */
export function effortDuring(workout: Span, efforts: readonly ValueSample[]): number | undefined {
    return efforts
        .filter((effort) => storeRating({ rpe: effort.value }) && overlapOf(workout, effort) >= lengthOf(effort) / 2)
        .sort((a, b) => overlapOf(workout, a) - overlapOf(workout, b))
        .at(-1)?.value;
}

function bestFirst(a: WorkoutSample, b: WorkoutSample): number {
    const rated = (workout: WorkoutSample) => Number(storeRating(workout) !== undefined);
    return rated(b) - rated(a) || lengthOf(b) - lengthOf(a) || (a.id < b.id ? -1 : 1);
}

/** Runs of workouts that touch, so that each is compared only with its neighbours. */
function clustersOf(workouts: WorkoutSample[]): WorkoutSample[][] {
    const clusters: WorkoutSample[][] = [];
    let end = -Infinity;
    for (const workout of workouts.sort(byStart)) {
        if (workout.start >= end) clusters.push([]);
        clusters[clusters.length - 1]?.push(workout);
        end = Math.max(end, workout.end);
    }
    return clusters;
}

/** One of each workout, oldest first: the rated copy, then the longer. */
export function distinctWorkouts(samples: readonly WorkoutSample[]): WorkoutSample[] {
    const oncePerId = new Map(samples.map((workout) => [workout.id, workout]));
    return clustersOf([...oncePerId.values()].filter((workout) => workoutMinutes(workout) >= 1)).flatMap((cluster) => {
        const kept: WorkoutSample[] = [];
        for (const workout of cluster.sort(bestFirst)) {
            if (!kept.some((other) => isSameWorkout(workout, other))) kept.push(workout);
        }
        return kept.sort(byStart);
    });
}
