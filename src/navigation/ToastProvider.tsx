/** Hands the current toast to whichever screen has the focus. */
import type { ReactNode } from 'react';

import Toast from '../components/ui/Toast';
import { ToastContext } from '../components/ui/ToastSlot';
import { useCurrentToast } from '../hooks/useToast';

export default function ToastProvider({ children }: { children: ReactNode }) {
    const toast = useCurrentToast();
    return <ToastContext value={toast && <Toast {...toast} />}>{children}</ToastContext>;
}
