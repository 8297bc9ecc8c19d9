/** What surrounds a signed-in player's screens: their server cache, and the work that goes on behind them. */
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';

import OverlayHost from '../components/ui/OverlayHost';
import { useClubSync } from '../hooks/useClubSync';
import { useHousekeeping } from '../hooks/useHousekeeping';
import { useAnswerSending } from '../hooks/useOutcomes';
import { useServerCache } from '../hooks/useServerCache';
import FormWarmUp from './FormWarmUp';

/** A component of its own, so that its state never redraws a screen. */
function BackgroundWork() {
    useHousekeeping();
    useAnswerSending();
    useClubSync();
    return null;
}

export default function PlayerProviders({ children }: { children: ReactNode }) {
    return (
        <PersistQueryClientProvider {...useServerCache()}>
            <OverlayHost>{children}</OverlayHost>
            <BackgroundWork />
            <FormWarmUp />
        </PersistQueryClientProvider>
    );
}
