/** Keeps a crash inside one card or screen, with a way to try again. */
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import Button from './Button';
import EmptyState from './EmptyState';

function Fallback({ resetErrorBoundary }: FallbackProps) {
    return (
        <EmptyState
            icon="alert-circle-outline"
            tone="amber"
            title="This could not be shown"
            text="What you saved is safe."
        >
            <Button kind="text" label="Try again" onPress={resetErrorBoundary} />
        </EmptyState>
    );
}

export default function Boundary({ onError, children }: { onError?(): void; children: ReactNode }) {
    return (
        <ErrorBoundary FallbackComponent={Fallback} onError={onError}>
            {children}
        </ErrorBoundary>
    );
}
