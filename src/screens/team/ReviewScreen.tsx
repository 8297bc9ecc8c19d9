/** A month's recurring themes, each with one thing to try. "Tell your club" only drafts a message. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ClubLink } from '../../../contract/club';
import type { Review } from '../../../contract/team';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import Ends from '../../components/ui/Ends';
import IconButton from '../../components/ui/IconButton';
import Line from '../../components/ui/Line';
import Remote from '../../components/ui/Remote';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useClub, useClubLink } from '../../hooks/useClub';
import { useAddToDraft } from '../../hooks/useOutbox';
import { useOpenedReview } from '../../hooks/useReview';
import { useRoutes } from '../../hooks/useRoutes';
import { latestReviewMonth, monthAfter, monthBefore, reviewMessage } from '../../rules/review';
import { dateOf, monthOf } from '../../utils/dates';
import { monthText } from '../../utils/format';
import ClubSharingSwitch from '../parts/ClubSharingSwitch';
import CodeStep from './CodeStep';

const TITLE = 'Monthly review';

function Themes({ themes }: Review) {
    const sharing = useClub().sharing === 'on';
    if (themes.length > 0) {
        return themes.map(({ text, tip }, index) => (
            <Card key={index} label={`Theme ${index + 1}`}>
                <Text variant="subheading">{text}</Text>
                <Line icon="lightbulb-outline" tone="accent" title="One thing to try" detail={tip} />
            </Card>
        ));
    }
    return (
        <EmptyState
            icon="calendar-month-outline"
            title="No themes for this month"
            text="A review lists what kept coming up in the days that you shared with your club."
        >
            {!sharing && <ClubSharingSwitch offDetail="Turn this on to get a review next month." />}
        </EmptyState>
    );
}

function MonthlyReview({ link }: { link: ClubLink }) {
    const routes = useRoutes();
    const latest = latestReviewMonth(useToday());
    const [month, setMonth] = useState(latest);
    const query = useOpenedReview(month);
    const addToDraft = useAddToDraft();
    const tell = useAction(async (told: Review) => {
        await addToDraft(link, { party: 'club', body: reviewMessage(told, monthText(month)) });
        routes.popTo('Tabs', { screen: 'Team', params: { tab: 'Messages' } });
    });

    const { reviewOn, messagesOn } = link.club;
    const step = (to: string, possible: boolean) =>
        ({ tone: possible ? 'text' : 'control', disabled: !possible, onPress: () => setMonth(to) }) as const;
    const firstMonth = monthOf(dateOf(Date.parse(link.linkedAt)));
    const top = reviewOn && (
        <Ends>
            <IconButton icon="chevron-left" label="Month before" {...step(monthBefore(month), month > firstMonth)} />
            <Text variant="strong" maxFontSizeMultiplier={1.4} centred style={styles.month}>
                {monthText(month)}
            </Text>
            <IconButton icon="chevron-right" label="Month after" {...step(monthAfter(month), month < latest)} />
        </Ends>
    );

    const review = reviewOn && messagesOn && query.data?.themes.length ? query.data : undefined;
    const footer = review && (
        <>
            <Button label="Tell your club" onPress={() => tell.run(review)} />
            <Text variant="caption" centred>
                Drafts a message. Nothing goes until you send it.
            </Text>
        </>
    );

    return (
        <Screen title={TITLE} onBack={routes.goBack} top={top} footer={footer} onRefresh={query.refetch}>
            <Remote query={query}>{(shown) => <Themes {...shown} />}</Remote>
        </Screen>
    );
}

export default function ReviewScreen() {
    const link = useClubLink();
    const routes = useRoutes();
    if (link) return <MonthlyReview key={link.club.id} link={link} />;
    return <CodeStep title={TITLE} onBack={routes.goBack} onLinked={() => routes.replace('ClubSharing')} />;
}

const styles = StyleSheet.create({
    month: { flex: 1 },
});
