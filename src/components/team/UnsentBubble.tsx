/** A message that the server does not have yet. One that is not on its way can be edited or deleted. */
import type { Unsent } from '../../models/club';
import Button from '../ui/Button';
import Columns from '../ui/Columns';
import Problem from '../ui/Problem';
import Bubble from './Bubble';

interface Props {
    message: Unsent;
    sharing: boolean;
    onEdit?(message: Unsent): void;
    onDelete(message: Unsent): void;
}

export default function UnsentBubble({ message, sharing, onEdit, onDelete }: Props) {
    const { party, body, refusal } = message;
    const waiting = sharing ? 'Queued' : 'Queued until you share';
    return (
        <Bubble own body={body} caption={`To ${party} · ${refusal ? 'Not sent' : waiting}`}>
            <Problem message={refusal} />
            {(refusal !== undefined || !sharing) && (
                <Columns>
                    {onEdit && <Button kind="text" label="Edit" onPress={() => onEdit(message)} />}
                    <Button kind="text" tone="amber" label="Delete" onPress={() => onDelete(message)} />
                </Columns>
            )}
        </Bubble>
    );
}
