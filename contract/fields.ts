/** Input rules declared once for the app's forms and the server. */
import * as z from 'zod';

/** Text that a person typed. PostgreSQL cannot store NUL, so it is refused here. */
export function typedText(what: string, most: number) {
    return z
        .string(`Enter ${what}`)
        .trim()
        .min(1, `Enter ${what}`)
        .max(most, `Keep it to ${most} characters`)
        .refine((text) => !text.includes('\0'), 'That text holds a character that cannot be saved');
}

/** A code as people copy it: any case, with spaces or dashes. */
export const typedCode = z
    .string('Enter the code')
    .max(64, 'That code is too long')
    .transform((code) => code.replace(/[\s\u200b\u2010-\u2015-]/g, '').toUpperCase());

export const localDate = z.iso.date();
export const instant = z.iso.datetime({ offset: true });
export const idParams = z.object({ id: z.guid() });
