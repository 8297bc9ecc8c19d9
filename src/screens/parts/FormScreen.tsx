/** A pushed screen that is one form. It goes back once the form is saved, and asks before losing what was typed. */
import { type ReactNode, useEffect } from 'react';

import Button from '../../components/ui/Button';
import Problem from '../../components/ui/Problem';
import Screen from '../../components/ui/Screen';
import { useRoutes } from '../../hooks/useRoutes';
import DiscardGuard from './DiscardGuard';

interface Props {
    title: string;
    form: {
        formState: { isDirty: boolean; isSubmitSuccessful: boolean };
        submit(): void;
        busy: boolean;
        problem?: string;
    };
    submitLabel: string;
    /** Set it to go back for another reason, such as the thing being deleted. */
    finished?: boolean;
    /** Stays in view above the button. */
    footnote?: ReactNode;
    action?: ReactNode;
    disabled?: boolean;
    children: ReactNode;
}

export default function FormScreen({
    title,
    form,
    submitLabel,
    finished,
    footnote,
    action,
    disabled,
    children,
}: Props) {
    const routes = useRoutes();
    const { isDirty, isSubmitSuccessful } = form.formState;
    const done = finished || isSubmitSuccessful;

    useEffect(() => {
        if (done) routes.goBack();
    }, [done, routes]);

    const footer = (
        <>
            {footnote}
            <Problem message={form.problem} />
            <Button label={submitLabel} busy={form.busy} disabled={disabled || done} onPress={form.submit} />
        </>
    );
    return (
        <Screen title={title} onBack={routes.goBack} action={action} footer={footer}>
            {children}
            <DiscardGuard unsaved={isDirty && !done} />
        </Screen>
    );
}
