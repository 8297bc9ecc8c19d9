/** Gives the seasoned and hamstring logins their history the first time that they sign in on a device. */
import type { SignedIn } from '../contract/auth';
import type { Body } from '../src/models/body';
import type { Services } from '../src/models/services';
import type { LocalDate } from '../src/models/time';
import { createHealthStore } from '../src/stores/healthStore';
import { openJournal } from '../src/stores/journalStore';
import { dateOf, datesEnding, shiftDate } from '../src/utils/dates';

/** Sore for the last four days, where it has twice taken two. */
function lingeringHamstring(today: LocalDate): Body {
    return {
        marks: datesEnding(shiftDate(today, -1), 4).map((date) => ({
            id: date,
            date,
            region: 'leftHamstring',
            feel: 'sore',
            note: 'Tight after sprints',
        })),
        past: { leftHamstring: { lengths: { 2: 2 }, flags: [] } },
    };
}

async function seedPersona({ storage, health: reader }: Services, { userId, email }: SignedIn): Promise<void> {
    // A "+tag" makes another account with the same history. "blank" only skips the first-run steps.
    const persona = /^(seasoned|hamstring|blank)[+@]/.exec(email)?.[1];
    if (!persona) return;
    const today = dateOf(Date.now());
    const journal = await openJournal(storage, userId, today);
    if (journal.profile.getState().value.setup === 'done') return;

    const health = createHealthStore({ reader, journal, now: () => Date.now() }).getState();
    if (persona !== 'blank') await health.connect().then(health.refresh);
    if (persona === 'hamstring') await journal.body.getState().update(() => lingeringHamstring(today));
    await journal.profile.getState().update((profile) => ({ ...profile, setup: 'done', sportType: 'football' }));
}

export function withPersonas(services: Services): Services {
    return {
        ...services,
        async api(name, input, token) {
            const reply = await services.api(name, input, token);
            if (name === 'signIn' || name === 'signUp') await seedPersona(services, reply as SignedIn);
            return reply;
        },
    };
}
