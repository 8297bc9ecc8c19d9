import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { withMark, withResolved } from '../../rules/marks';
import { editedSession, liveSessions, newSession } from '../../rules/sessions';
import { openJournal } from '../journalStore';
import { removeSession, saveSession, saveTypedNight } from '../logActions';
import { archiveOldMarks, changeMarks } from '../markActions';
import { storeScores } from '../scoreActions';

const TODAY = '2027-01-02';
const AT = `${TODAY}T09:00:00Z`;
const NOW = Date.parse(AT);

const calf = { id: 'calf', date: TODAY, region: 'leftCalf', feel: 'sore', note: 'after sprints' };
const knee = { id: 'knee', date: TODAY, region: 'rightKnee', feel: 'pain', painType: 'dull', severity: 4 };
const old = (date) => ({ id: date, date, region: 'neck', feel: 'sore', resolvedAt: `${date}T20:00:00Z` });
const run = newSession({ type: 'running', date: TODAY, minutes: 40, rpe: 6 }, 'run', NOW);
const swim = newSession({ type: 'swimming', date: TODAY, minutes: 30, rpe: 4 }, 'swim', NOW);

const STEPS = [
    (journal) => changeMarks(journal, (marks) => [...marks, old('2026-11-03'), old('2026-12-03')]),
    (journal) => changeMarks(journal, (marks) => withMark(marks, calf, AT)),
    (journal) => changeMarks(journal, (marks) => withMark(marks, knee, AT)),
    (journal) => changeMarks(journal, (marks) => withResolved(marks, calf, AT)),
    (journal) => saveTypedNight(journal, TODAY, { sleepMinutes: 440 }),
    (journal) => saveSession(journal, run),
    (journal) => saveSession(journal, swim),
    (journal) => saveSession(journal, editedSession(run, { ...run, date: '2026-12-31' }, NOW)),
    (journal) => removeSession(journal, swim),
    (journal) => archiveOldMarks(journal, TODAY),
    (journal) => storeScores(journal, TODAY),
];

const shownBy = ({ body, days, sessions, readiness }) => ({
    body: body.getState().value,
    days: days.getState().rows,
    sessions: liveSessions(sessions.getState().rows),
    scores: readiness.getState().rows,
});

/** Lives the steps with one write failing. The player restarts there and does that step again. */
async function liveWithFailure(failing) {
    const storage = createMemoryStorage();
    let writes = 0;
    const setItem = (key, value) =>
        writes++ === failing ? Promise.reject(new Error('Disk full')) : storage.setItem(key, value);
    const start = () => openJournal({ ...storage, setItem }, 'me', TODAY);

    let journal = await start();
    const told = [];
    for (const step of STEPS) {
        await step(journal).catch(async (error) => {
            told.push(error.message);
            const shown = shownBy(journal);
            journal = await start();
            expect(shownBy(journal)).toEqual(shown);
            expect(new Set(shown.sessions.map(({ id }) => id)).size).toBe(shown.sessions.length);
            await step(journal);
        });
    }
    return { values: storage.values, writes, told };
}

test('whichever write fails, the player is told, a restart finds all that showed as saved, and a retry completes it', async () => {
    const whole = await liveWithFailure(-1);
    expect(whole.writes).toBeGreaterThan(STEPS.length);

    for (let failing = 0; failing < whole.writes; failing++) {
        const { values, told } = await liveWithFailure(failing);
        expect(told).toEqual([expect.stringMatching(/^Not saved/)]);
        expect(values).toEqual(whole.values);
    }
});

test('a mark does not show while its write is under way', async () => {
    let finish;
    const written = new Promise((resolve) => (finish = resolve));
    const setItem = jest.fn(() => written);
    const journal = await openJournal({ ...createMemoryStorage(), setItem }, 'me', TODAY);

    const saving = changeMarks(journal, () => [calf]);
    await new Promise(setImmediate);
    expect(setItem).toHaveBeenCalledTimes(1);
    expect(journal.body.getState().value.marks).toEqual([]);
    finish();
    await saving;
    expect(journal.body.getState().value.marks).toEqual([calf]);
});
