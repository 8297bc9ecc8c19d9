/** Forms checked by a zod schema. */
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type * as z from 'zod';

import { useAction } from './useAction';

export function useCheckedFields<Typed extends FieldValues, Parsed>(
    schema: z.ZodType<Parsed, Typed>,
    defaultValues: DefaultValues<NoInfer<Typed>>,
) {
    return useForm<Typed, unknown, Parsed>({ resolver: standardSchemaResolver(schema), defaultValues });
}

/** A form with one way to submit it. A failed submit keeps what was typed and gives a `problem` to show. */
export function useCheckedForm<Typed extends FieldValues, Parsed>(
    schema: z.ZodType<Parsed, Typed>,
    defaultValues: DefaultValues<NoInfer<Typed>>,
    onSubmit: (values: Parsed) => Promise<unknown>,
) {
    const form = useCheckedFields(schema, defaultValues);
    const { run, busy, problem } = useAction(() => form.handleSubmit(onSubmit)(), { inline: true });
    return { ...form, submit: () => void run(), busy, problem };
}
