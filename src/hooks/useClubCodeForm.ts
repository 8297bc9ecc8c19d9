/** The form that links a club by its code. */
import * as z from 'zod';

import type { ClubLink } from '../../contract/club';
import { typedCode } from '../../contract/fields';
import { useCheckedForm } from './useCheckedForm';
import { usePlayer } from './usePlayer';

const codeForm = z.object({ code: typedCode.pipe(z.string().min(1, 'Enter the code')) });

export function useClubCodeForm(onLinked?: (link: ClubLink) => void) {
    const { club } = usePlayer();
    return useCheckedForm(codeForm, { code: '' }, ({ code }) => club.link(code).then(onLinked));
}
