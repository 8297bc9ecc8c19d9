/** A question, and the facts that the player can tick to go with it. */
import type { StaffRole } from '../../../contract/vocabulary';
import Tick from '../../components/staff/Tick';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Field from '../../components/ui/Field';
import FieldGroup from '../../components/ui/FieldGroup';
import Problem from '../../components/ui/Problem';
import Text from '../../components/ui/Text';
import type { useAsk } from '../../hooks/useAsk';
import { errorText } from '../../models/errors';

interface Props {
    staff: StaffRole;
    ask: ReturnType<typeof useAsk>;
}

export default function AskForm({ staff, ask: { status, facts, pick, form } }: Props) {
    return (
        <Card>
            <Text variant="detail">
                The AI gets only your question{facts.length > 0 && ' and the facts that you tick'}.
            </Text>
            {facts.map(({ key, text, picked }) => (
                <Tick
                    key={key}
                    label={text}
                    tone={staff}
                    ticked={picked}
                    disabled={form.busy}
                    onChange={(ticked) => pick(key, ticked)}
                />
            ))}
            <FieldGroup>
                <Field
                    control={form.control}
                    name="question"
                    label="Your question"
                    hint="AI can be wrong. For anything urgent, call your emergency number."
                    multiline
                    readOnly={form.busy}
                    enterKeyHint="send"
                    submitBehavior="blurAndSubmit"
                    onSubmitEditing={form.submit}
                />
                <Problem message={form.problem ?? (status.error ? errorText(status.error) : undefined)} />
                <Button label="Ask" busy={form.busy} onPress={form.submit} />
            </FieldGroup>
        </Card>
    );
}
