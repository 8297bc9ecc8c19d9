/** A past question with its answer, or with the refusal that it got. */
import type { AiTurn } from '../../models/aiTurn';
import type { LocalDate } from '../../models/time';
import { instantText } from '../../utils/format';
import Card from '../ui/Card';
import Line from '../ui/Line';
import Text from '../ui/Text';

export default function TurnCard({ turn, today }: { turn: AiTurn; today: LocalDate }) {
    const tone = turn.refused ? 'amber' : turn.role;
    return (
        <Card label={turn.refused ? 'AI cannot answer this' : 'Answer'} tone={tone}>
            <Line
                icon={turn.refused ? 'cancel' : 'message-text-outline'}
                tone={tone}
                title={turn.question}
                detail={instantText(turn.at, today)}
            />
            <Text selectable>{turn.answer}</Text>
        </Card>
    );
}
