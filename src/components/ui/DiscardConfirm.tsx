/** The question before typing is lost. */
import type { ComponentProps } from 'react';

import Confirm from './Confirm';

type ConfirmProps = ComponentProps<typeof Confirm>;
type Props = Pick<ConfirmProps, 'onConfirm' | 'onCancel'> & Partial<Pick<ConfirmProps, 'title' | 'text'>>;

export default function DiscardConfirm(props: Props) {
    return (
        <Confirm
            title="Discard your changes?"
            text="What you entered has not been saved."
            confirm="Discard"
            cancel="Keep editing"
            {...props}
        />
    );
}
