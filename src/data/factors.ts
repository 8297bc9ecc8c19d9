/** What each factor is called, as it reads inside a sentence. */
import type { FactorName } from '../../contract/vocabulary';

export const FACTOR_WORDS: Record<FactorName, string> = {
    sleep: 'sleep',
    hrv: 'HRV',
    restingHr: 'resting heart rate',
    load: 'training load',
    limit: '0–100 limit',
    stiff: 'stiffness',
    sore: 'soreness',
    floor: 'floor of 0',
    painCap: 'pain cap',
};
