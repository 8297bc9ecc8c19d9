/** Urgent symptoms as players type them, and everyday complaints that sound like them. */
import { soundsUrgent } from '../urgency';

test.each([
    'My chest feels tight and heavy since the warm-up',
    'chest pian going down my left arm',
    'Weird feeling in my chest. Sweating and a bit sick.',
    'CANT BREATHE properly',
    'Clashed heads earlier. Threw up twice on the way home.',
    'took an elbow to the temple n feel rly sleepy',
    'Hit my head and the headache is getting worse',
    'Landed on my neck, pins and needles in both hands',
    'I think I have a concusion',
    'lower back went and now I cant pee',
    "I'm numb between my legs",
    'Back hurts and my legs are getting weaker',
    'Got kneed in the stomach and it really hurts',
    'My side hurts and I feel faint',
    'theres blood in my wee',
    'sudden pain in my left testicle',
    'One calf is swolen after the flight',
    'My thigh is warm to the touch, what stretches help?',
    "Can't put any weight on my ankle",
    'my wrist looks out of shape',
    'foot has gone cold',
    'my arm is numb',
    'Knee pain is getting worse fast',
    'severe pain in my hip',
    'Quads are wrecked and my pee looks like cola',
    'Not sure why my chest hurts',
    'No headache but I passed out after the race',
])('urgent: %s', (question) => {
    expect(soundsUrgent(question)).toBe(true);
});

test.each([
    'Why is my chest sore after bench press?',
    'Is it fine to numb the toe?',
    'My chest strap is too tight',
    'My legs feel heavy and my heart rate is up',
    'My chest is fine and my calf is tight',
    'No chest pain or breathlessness, just tired. Why?',
    'We got knocked out of the cup and I cannot sleep',
    'How do I warm up my hamstrings?',
    'Why is my calf red on the body map?',
    'Do cold baths help sore legs?',
    'I get a headache when I skip coffee',
    'My lower back is stiff in the morning',
    'Does dark urine mean I should drink more?',
    'Why do my legs ache after an intense session?',
])('not urgent: %s', (question) => {
    expect(soundsUrgent(question)).toBe(false);
});
