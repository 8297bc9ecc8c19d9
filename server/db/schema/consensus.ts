/** Consensus: published surveys, and one tally for each sport and intervention. Nothing here names a player. */
import { sql } from 'drizzle-orm';
import { doublePrecision, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { between, oneOf, randomId, readable } from '../constraints';

const SOURCES = ['research', 'users'] as const;

export const consensusPatterns = pgTable(
    'consensus_patterns',
    {
        id: randomId(),
        cohort: text().notNull(),
        intervention: text().notNull(),
        helpedPct: doublePrecision().notNull(),
        n: integer().notNull(),
        source: text({ enum: SOURCES }).notNull(),
        wording: text().notNull().default('said it helped'),
        citation: text(),
    },
    (table) => [
        uniqueIndex('one_tally_each')
            .on(table.cohort, table.intervention)
            .where(sql`source = 'users'`),
        readable('cohort', table.cohort, 80),
        readable('intervention', table.intervention, 80),
        between('helped_pct', table.helpedPct, 0, 100),
        oneOf('source', table.source, SOURCES),
    ],
);
