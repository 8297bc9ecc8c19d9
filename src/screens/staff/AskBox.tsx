/** A room's Ask box: past turns, then the next question. */
import { useState } from 'react';

import type { StaffRole } from '../../../contract/vocabulary';
import TurnCard from '../../components/staff/TurnCard';
import Button from '../../components/ui/Button';
import Ends from '../../components/ui/Ends';
import Row from '../../components/ui/Row';
import Section from '../../components/ui/Section';
import { ROLES } from '../../data/roles';
import { useAsk } from '../../hooks/useAsk';
import { useToday } from '../../hooks/useClock';
import { countOf } from '../../utils/words';
import DiscardGuard from '../parts/DiscardGuard';
import AskForm from './AskForm';

export default function AskBox({ staff }: { staff: StaffRole }) {
    const today = useToday();
    const ask = useAsk(staff);
    const { status, turns, form } = ask;
    const [unfolded, setUnfolded] = useState(false);
    const folded = unfolded ? 0 : Math.max(0, turns.earlier.length - 1);
    const shown = [...turns.earlier.slice(folded), ...turns.fresh];
    const answered = form.formState.isSubmitSuccessful;
    const unsent = form.formState.isDirty && !answered;
    const notSetUp = status.data?.available === false && !unsent;

    return (
        <Section title={`Ask ${ROLES[staff].title}`} tone={staff}>
            {shown.length > 0 && (
                <Ends>
                    {folded > 0 && (
                        <Button
                            kind="text"
                            tone={staff}
                            label={`Show ${countOf(folded, 'earlier question')}`}
                            onPress={() => setUnfolded(true)}
                        />
                    )}
                    <Button kind="text" tone="amber" label="Delete past questions" onPress={turns.clear} />
                </Ends>
            )}
            {shown.map((turn) => (
                <TurnCard key={turn.at} turn={turn} today={today} />
            ))}
            {notSetUp && (
                <Row
                    icon="robot-off-outline"
                    tone="soft"
                    title="AI is not set up on this server"
                    detail="Whoever runs your Limberday server can turn it on."
                />
            )}
            {/* The form gives way to its answer, which would otherwise arrive out of sight on a small phone. */}
            {answered && <Button kind="tonal" label="Ask another question" onPress={form.reset} />}
            {!answered && !notSetUp && <AskForm staff={staff} ask={ask} />}
            <DiscardGuard unsaved={unsent} />
        </Section>
    );
}
