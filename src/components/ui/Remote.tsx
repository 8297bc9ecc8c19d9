/** The states of something read from the server: loading, turned off, failed, and offline over a cached copy. */
import type { ReactNode } from 'react';

import { errorCode, errorText } from '../../models/errors';
import Button from './Button';
import EmptyState from './EmptyState';
import Loading from './Loading';
import Row from './Row';

interface Props<Data> {
    query: { data: Data | undefined; error: unknown; refetch(): unknown };
    children(data: Data): ReactNode;
}

export default function Remote<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
    const code = errorCode(error);
    if (code === 'feature_off') {
        return (
            <EmptyState
                icon="lock-outline"
                tone="soft"
                title="Not turned on by your club"
                text="Ask your club’s staff if you would like to use this."
            />
        );
    }

    const failure =
        code === 'offline'
            ? ({ icon: 'cloud-off-outline', title: 'Offline', text: 'Check your connection and try again.' } as const)
            : ({ icon: 'alert-circle-outline', title: 'Could not load', text: errorText(error) } as const);
    if (data !== undefined) {
        return (
            <>
                {code && (
                    <Row
                        icon={failure.icon}
                        tone="amber"
                        title={failure.title}
                        detail="Showing what was last saved"
                        onPress={() => refetch()}
                    />
                )}
                {children(data)}
            </>
        );
    }
    if (!error) return <Loading />;
    return (
        <EmptyState {...failure} tone="amber">
            <Button kind="text" label="Try again" onPress={() => refetch()} />
        </EmptyState>
    );
}
