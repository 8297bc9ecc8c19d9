/** The kind of session: the likeliest few first, and the rest behind "More". */
import { memo, useState } from 'react';

import { SESSION_TYPES } from '../../data/sessionTypes';
import type { SessionType } from '../../models/session';
import Pills from '../ui/Pills';

interface Props {
    /** The player's own kinds, most recent first. */
    likely: readonly SessionType[];
    value: SessionType | undefined;
    onChange(type: SessionType): void;
}

const SHOWN_AT_FIRST = 5;

export default memo(function TypePicker({ likely, value, onChange }: Props) {
    const [all, setAll] = useState(false);
    const types = [...new Set([...likely, ...(Object.keys(SESSION_TYPES) as SessionType[])])];
    const options = types.map((type) => ({ value: type, label: SESSION_TYPES[type].label }));
    return (
        <Pills<SessionType | 'more'>
            label="Type"
            options={all ? options : [...options.slice(0, SHOWN_AT_FIRST), { value: 'more', label: 'More…' }]}
            value={value}
            onChange={(choice) => (choice === 'more' ? setAll(true) : onChange(choice))}
        />
    );
});
