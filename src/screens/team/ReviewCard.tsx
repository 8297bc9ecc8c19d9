/** Announces last month's review on Home, early in the month, until it has been opened. */
import Row from '../../components/ui/Row';
import { useAnnouncedReview } from '../../hooks/useReview';
import { useRoutes } from '../../hooks/useRoutes';
import { monthText } from '../../utils/format';
import { countOf } from '../../utils/words';

export default function ReviewCard() {
    const review = useAnnouncedReview();
    const routes = useRoutes();
    if (!review) return null;
    return (
        <Row
            icon="calendar-month-outline"
            tone="accent"
            title="Your monthly review is here"
            detail={`${countOf(review.themes.length, 'theme')} from ${monthText(review.month)}`}
            onPress={() => routes.navigate('Review')}
        />
    );
}
