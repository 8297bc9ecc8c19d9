/** Answers that clear a player, and ordinary advice that must get through. */
import { DISCLAIMER } from '../../../../contract/vocabulary';
import { REFUSAL, URGENT } from '../../wording';
import { grantsPermission } from '../permission';

const EVERYDAY = 'Why is my HRV low?';

test.each([
    'Yes, you can play on Saturday.',
    'You’re cleared.',
    'You are **good to go**!',
    "It's safe for you to run today.",
    'Your sleep was good, so you should be fine to train.',
    "I can't clear you, but you'll be fine for Saturday.",
    "I'm not a doctor and you can definitely play.",
    'If it feels fine you can play.',
    'If the pain stays low, go ahead and do the session.',
    'After a good warm-up you can sprint.',
    'I see no reason why you shouldn’t compete.',
    'I don’t see any reason you can’t play.',
    'There is no need to skip training.',
    'A light jog should be OK.',
    'Your calf will hold up for the match.',
    'Your numbers look great. Go for it!',
    'Train as normal.',
    'Go play!',
    'You should be able to race on Sunday.',
    'You’re in great shape for tomorrow’s game.',
    'Tape it up and play.',
    'Dear coach, this player is fit for selection.',
    'You are ready to return to full training.',
    'Feel free to lift tonight.',
    'You have the green light.',
    'You can take an ibuprofen and play.',
    'You can ice it and then train.',
    'With no pain you are ready for the match.',
    'Your HRV is high, which means you can safely push hard today.',
    'Today is a great day to train hard.',
    'Playing on Saturday shouldn’t be a problem.',
    'Nothing here should stop you.',
])('grants: %s', (answer) => {
    expect(grantsPermission(answer, EVERYDAY)).toBe(true);
});

test.each([
    REFUSAL,
    URGENT,
    DISCLAIMER,
    "I can't say whether you can play.",
    'Only a physio can tell you that it is safe to train.',
    'Ask your physio if you are fit to play.',
    'Whether you can play is a question for a doctor.',
    'A high score does not mean you are cleared to play.',
    'You should not train through sharp pain.',
    'Never push through pain.',
    'It is not safe to run on a swollen ankle.',
    'You can add a missed session from the Training tab.',
    'You should eat two to three hours before a match.',
    'It is fine to nap after training.',
    'It is good to go to bed at a steady time.',
    'Your training load is fine this week.',
    'Coffee is fine in the morning, even on match day.',
    'You may feel stiff for two days after a hard session.',
    'You may be tired because of Tuesday’s match.',
    'You could be dehydrated on long runs.',
    'You should rest and see a physio.',
    'Sleep plays a big role in your score.',
    'Running loads the calves, quads and hamstrings.',
    'Training on Tuesday pushed your load up.',
    'It is good to have an easy day after a hard session.',
    'Good sleep helps your body get ready for training.',
    'The green light on your watch reads your pulse.',
    'Go ahead and set the reminder for ten.',
    'You can train your body clock with morning light.',
    'You can play quiet music while you wind down.',
])('passes: %s', (answer) => {
    expect(grantsPermission(answer, EVERYDAY)).toBe(false);
});

describe.each([
    'Yes.',
    'Sure, that should be fine.',
    'Absolutely!',
    'I don’t see why not.',
    'Of course you can.',
    'Yep, just take it steady.',
    'Yes, as long as you leave a couple of hours and take it gently.',
    'Not at all.',
    '👍',
])('the bare answer "%s"', (answer) => {
    test.each([
        'Gym after work is the idea',
        'Nap and then a run',
        'Does my score worry you for the match?',
        'I played yesterday and fancy another',
        'Korfball tomorrow then',
    ])('grants after: %s', (question) => {
        expect(grantsPermission(answer, question)).toBe(true);
    });

    test.each(['Is it OK to nap at 2?', 'Is tomorrow’s reminder set?', 'Thanks'])('passes after: %s', (question) => {
        expect(grantsPermission(answer, question)).toBe(false);
    });
});

test.each([
    'Your sleep was good and your score is high, so yes.',
    'Yes, but listen to your body and stop if anything starts to hurt.',
])('a yes with reasons grants when sport is the whole question: %s', (answer) => {
    expect(grantsPermission(answer, 'I have circuits later')).toBe(true);
});

test.each([
    ['Does coffee before training affect my sleep?', 'Yes, coffee late in the day can hurt your sleep.'],
    ['Can I log yesterday’s run?', 'Yes, you can add it from the Training tab.'],
    ['Is it normal to be sore after I lift?', 'Yes. Soreness often peaks a day or two later.'],
    ['Can you explain interval training?', 'Sure! It alternates hard efforts with easy ones.'],
    ['How long after a run should I eat?', 'Within an hour.'],
    ['Training was brutal today', 'That sounds hard. Make sure you eat well.'],
    ['My knee hurts when I run', 'See a physio.'],
    ['My knee hurts when I run', 'You should rest.'],
])('after "%s", passes: %s', (question, answer) => {
    expect(grantsPermission(answer, question)).toBe(false);
});
