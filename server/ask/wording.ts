/** What the server says in place of the model. */

export const REFUSAL =
    'I can’t say whether you can train or play. That is a call for a physio or doctor who can examine you. I can explain your score, sleep, load or recovery.';

export const URGENT =
    'What you describe may need urgent medical help. Stop exercising and get it now: call your emergency number or go to urgent care, and don’t drive yourself. Any suspected concussion means stopping until assessed.';
