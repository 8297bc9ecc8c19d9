/** Forms checked by a zod schema. */
import { toNestErrors } from '@hookform/resolvers';
import { type DefaultValues, type FieldError, type FieldValues, type Resolver, useForm } from 'react-hook-form';
import type * as z from 'zod';

import { useAction } from './useAction';

/** Metro takes the ready-made resolvers as CommonJS, which bundles react-hook-form a second time. */
function resolverFor<Typed extends FieldValues, Parsed>(
    schema: z.ZodType<Parsed, Typed>,
): Resolver<Typed, unknown, Parsed> {
    return (typed, _context, options) => {
        const result = schema.safeParse(typed);
        if (result.success) return { values: result.data, errors: {} };

        const firstErrors: Record<string, FieldError> = {};
        for (const { path, code, message } of result.error.issues) {
            firstErrors[path.join('.') || 'root'] ??= { type: code, message };
        }
        return { values: {}, errors: toNestErrors(firstErrors, options) };
    };
}

export function useCheckedFields<Typed extends FieldValues, Parsed>(
    schema: z.ZodType<Parsed, Typed>,
    defaultValues: DefaultValues<NoInfer<Typed>>,
) {
    return useForm<Typed, unknown, Parsed>({ resolver: resolverFor(schema), defaultValues });
}

/** A form with one way to submit it. A failed submit keeps what was typed and gives a `problem` to show. */
export function useCheckedForm<Typed extends FieldValues, Parsed>(
    schema: z.ZodType<Parsed, Typed>,
    defaultValues: DefaultValues<NoInfer<Typed>>,
    onSubmit: (values: Parsed) => Promise<unknown>,
) {
    const form = useCheckedFields(schema, defaultValues);
    const { run, busy, problem } = useAction(() => form.handleSubmit(onSubmit)(), { inline: true });
    return { ...form, submit: run, busy, problem };
}
