/** Reading typed text as concepts. */
import { createReader } from '../reader';

const read = createReader({
    ask: 'can/should not? i',
    activity: 'run+, race+, train+, play, leg day',
    soon: 'tomorrow',
    idiom: 'run me through',
});

test.each([
    'Should I train tomorrow?',
    '  SHOULD   i\ttrain TOMORROW ',
    'shud i trian 2moro',
    'shouldi trn tommorow',
    'Shouldn’t I really traaaain tmrw 🙏',
    'Ｓhould I tra\u200bín tomorrow',
])('reads "%s" like the clean question', (text) => {
    expect(read(text)).toEqual([['ask', 'activity', 'soon']]);
});

test('takes -s and -ing forms, and not the past', () => {
    expect(read('runs running racing trained')).toEqual([['activity', 'activity', 'activity', 'other']]);
});

test('leaves a real word alone, however near it is', () => {
    expect(read('plan paly')).toEqual([['other', 'activity']]);
});

test('prefers the longest phrase, and ends a phrase with its clause', () => {
    expect(read('Run me through leg day. Leg, day')).toEqual([['idiom', 'activity'], ['other'], ['other']]);
});
