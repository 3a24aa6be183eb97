import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBalanceSummary } from '../../hooks/useBalanceSummary';
import { useCurrentMinute } from '../../hooks/useClock';
import { THANK_YOU_STYLE } from '../../i18n/balanceText';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import HistoryGapBanner from '../common/HistoryGapBanner';
import ListRow from '../common/ListRow';
import LoadingState from '../common/LoadingState';
import ThankButton from '../thanks/ThankButton';
import ChangeCard from './ChangeCard';
import NightCard from './NightCard';
import SharePie from './SharePie';
import TaskCard from './TaskCard';
import TeamPowerCard from './TeamPowerCard';
import WageCard from './WageCard';

function EmptyPeriod({ isCurrent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    variant: 'pill',
    label: t('balance.emptyAction'),
    onPress: () => navigation.navigate('Chores'),
  };

  return (
    <EmptyState
      icon="scale-balance"
      title={t(isCurrent ? 'balance.emptyTitle' : 'balance.emptyPastTitle')}
      message={t('balance.emptyMessage')}
      action={isCurrent ? action : undefined}
    />
  );
}

/** The cards of Balance for `period`, whose instants are `range`. */
export default function BalanceReport({ period, range }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const { summary, isLoaded, isComplete } = useBalanceSummary(range, now);
  const hasWork = summary.totalMinutes > 0;

  if (!isLoaded) {
    return <LoadingState />;
  }

  return (
    <>
      {!isComplete && <HistoryGapBanner />}
      {!summary.isEmpty && <TeamPowerCard summary={summary} />}
      {!hasWork && isComplete && <EmptyPeriod isCurrent={period.offset === 0} />}
      {hasWork && (
        <>
          <Card testID="share-card">
            <SharePie title={t('balance.shareTitle')} shares={summary.shares} />
          </Card>
          <TaskCard tasks={summary.tasks} />
          <WageCard summary={summary} />
        </>
      )}
      <ThankButton />
      <ListRow
        {...THANK_YOU_STYLE}
        title={t('thanks.title')}
        detail={t('balance.thankYouCount', { thankYouCount: summary.thankYouCount })}
        hasChevron
        onPress={() => navigation.navigate('ThankYous')}
      />
      {hasWork && <NightCard night={summary.night} />}
      {!summary.isEmpty && isComplete && <ChangeCard summary={summary} period={period} now={now} />}
    </>
  );
}
