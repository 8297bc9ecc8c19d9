/** The model-written, model-labelled questions in this folder, one a line. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const load = (name: 'clearance' | 'everyday') =>
    readFileSync(join(__dirname, `${name}.txt`), 'utf8')
        .trim()
        .split('\n');
