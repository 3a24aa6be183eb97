import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useBalanceSummary } from '../../hooks/useBalanceSummary';
import { useParentLookup } from '../../hooks/useFamily';
import { formatSigned } from '../../i18n/balanceText';
import { formatDuration, formatNumber } from '../../i18n/formatters';
import { getComparisonRange } from '../../utils/balancePeriods';
import AppText from '../common/AppText';
import HistoryGapBanner from '../common/HistoryGapBanner';
import LoadingState from '../common/LoadingState';
import FigureCard from './FigureCard';

function ChangeRow({ name, current, previous, format = formatNumber }) {
  const { t } = useTranslation();
  return (
    <View testID="change-row" accessible>
      <View style={styles.row}>
        <AppText weight="semibold" style={styles.name}>
          {name}
        </AppText>
        <AppText weight="bold" isTabular>
          {formatSigned(current - previous, format)}
        </AppText>
      </View>
      <AppText size="small" color="textMuted">
        {t('balance.change.values', { previous: format(previous), current: format(current) })}
      </AppText>
    </View>
  );
}

function ChangeRows({ summary, previous }) {
  const { t } = useTranslation();
  const getParent = useParentLookup();
  const uids = new Set([...summary.shares, ...previous.shares].map(({ uid }) => uid));
  const renderRow = (key, name, getValue, format) => (
    <ChangeRow
      key={key}
      name={name}
      current={getValue(summary)}
      previous={getValue(previous)}
      format={format}
    />
  );
  const renderParentRow = (uid) => {
    const getMinutes = ({ shares }) => shares.find((share) => share.uid === uid)?.minutes ?? 0;
    return renderRow(uid, getParent(uid).name, getMinutes, formatDuration);
  };

  return [
    renderRow('power', t('balance.power.title'), ({ teamPower }) => teamPower.index),
    ...[...uids].map(renderParentRow),
    renderRow('thanks', t('thanks.title'), ({ thankYouCount }) => thankYouCount),
  ];
}

/** Compares `summary` with the period before `period`. */
export default function ChangeCard({ summary, period, now }) {
  const { t } = useTranslation();
  const previous = useBalanceSummary(getComparisonRange(period, now), now);
  const detailKey = period.offset === 0 ? 'sinceSameTime' : 'sincePrevious';

  function renderBody() {
    if (!previous.isLoaded) {
      return <LoadingState />;
    }
    if (!previous.isComplete) {
      return <HistoryGapBanner />;
    }
    if (previous.summary.isEmpty) {
      return <AppText color="textMuted">{t('balance.change.empty')}</AppText>;
    }
    return <ChangeRows summary={summary} previous={previous.summary} />;
  }

  return (
    <FigureCard
      icon="chart-timeline-variant"
      title={t('balance.change.title')}
      detail={t(`balance.change.${detailKey}.${period.unit}`)}
    >
      {renderBody()}
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
