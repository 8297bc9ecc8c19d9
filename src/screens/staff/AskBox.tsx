/** A room's Ask box: past turns, then the facts to pick from and the question. */
import { useState } from 'react';

import type { StaffRole } from '../../../contract/vocabulary';
import Tick from '../../components/staff/Tick';
import TurnCard from '../../components/staff/TurnCard';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Field from '../../components/ui/Field';
import Problem from '../../components/ui/Problem';
import Row from '../../components/ui/Row';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';
import { ROLES } from '../../data/roles';
import { useAsk } from '../../hooks/useAsk';
import { useToday } from '../../hooks/useClock';
import { errorText } from '../../models/errors';
import { countOf } from '../../utils/words';
import DiscardGuard from '../parts/DiscardGuard';

export default function AskBox({ staff }: { staff: StaffRole }) {
    const today = useToday();
    const { status, turns, facts, pick, form } = useAsk(staff);
    const [unfolded, setUnfolded] = useState(false);
    const folded = unfolded ? 0 : Math.max(0, turns.earlier.length - 1);
    const shown = [...turns.earlier.slice(folded), ...turns.fresh];
    const typed = form.formState.isDirty;

    return (
        <Section title={`Ask ${ROLES[staff].title}`} tone={staff}>
            {folded > 0 && (
                <Button
                    kind="text"
                    tone={staff}
                    label={`Show ${countOf(folded, 'earlier question')}`}
                    onPress={() => setUnfolded(true)}
                />
            )}
            {shown.map((turn) => (
                <TurnCard key={turn.at} turn={turn} today={today} />
            ))}
            {status.data?.available === false && !typed ? (
                <Row
                    icon="robot-off-outline"
                    tone="soft"
                    title="AI is not set up on this server"
                    detail="Whoever runs your Limberday server can turn it on."
                />
            ) : (
                <Card>
                    <Text variant="detail">
                        {facts.length > 0
                            ? 'The AI gets only your question and the facts that you tick.'
                            : 'The AI gets only your question.'}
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
                </Card>
            )}
            {shown.length > 0 && (
                <Button kind="text" tone="amber" label="Delete past questions" onPress={turns.clear} />
            )}
            <DiscardGuard unsaved={typed} />
        </Section>
    );
}
