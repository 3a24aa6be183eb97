import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useSleepEstimate } from '../../hooks/useSleepEstimate';
import { useTextLayout } from '../../hooks/useTextLayout';
import { formatDuration, formatTime } from '../../i18n/formatters';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Gradient from '../common/Gradient';
import Icon from '../common/Icon';
import OverlongSleepBanner from './OverlongSleepBanner';

function describeRemainingTime(t, remainingMinutes) {
  if (remainingMinutes === null) {
    return null;
  }
  if (remainingMinutes > 0) {
    return t('sleepPrediction.remaining', { duration: formatDuration(remainingMinutes) });
  }
  return t('sleepPrediction.due');
}

function EstimateCard({ estimate: { kind, at, basis, sampleCount, remainingMinutes } }) {
  const { t } = useTranslation();
  const isStacked = useTextLayout().isLargeText;
  // While the child sleeps, the sleep tile is Home's one gradient.
  const isAsleep = kind === 'wake';
  const Container = isAsleep ? Card : Gradient;
  const [color, detailColor] = isAsleep ? ['text', 'textMuted'] : ['onGradient', 'onGradient'];
  const titleGroup = remainingMinutes < 0 ? 'passedTitles' : 'titles';
  const details = [
    describeRemainingTime(t, remainingMinutes),
    t(`sleepPrediction.bases.${basis}`, { count: sampleCount }),
  ];

  return (
    <Container testID="sleep-prediction" accessible style={styles.card}>
      <Icon
        name={isAsleep ? 'weather-sunset-up' : 'weather-night'}
        size={26}
        color={isAsleep ? 'sleep' : color}
      />
      <View style={[styles.texts, !isStacked && styles.inlineTexts]}>
        <View style={!isStacked && styles.estimate}>
          <AppText size="small" color={detailColor}>
            {t(`sleepPrediction.${titleGroup}.${kind}`)}
          </AppText>
          <AppText size="heading" weight="bold" color={color} isTabular>
            {t('sleepPrediction.time', { time: formatTime(at) })}
          </AppText>
        </View>
        <AppText size="small" color={detailColor} style={!isStacked && styles.details}>
          {details.filter(Boolean).join('\n')}
        </AppText>
      </View>
    </Container>
  );
}

function SleepPredictionCard({ child }) {
  const { t } = useTranslation();
  const estimate = useSleepEstimate(child);

  if (estimate.kind === 'overlong') {
    return <OverlongSleepBanner eventId={estimate.eventId} startAt={estimate.startAt} />;
  }
  if (estimate.at !== undefined) {
    return <EstimateCard estimate={estimate} />;
  }
  return (
    <Card testID="sleep-prediction" style={styles.card}>
      <Icon name="weather-night" size={26} color="sleep" />
      <AppText size="small" color="textMuted" style={styles.texts}>
        {t(`sleepPrediction.reasons.${estimate.kind}`)}
      </AppText>
    </Card>
  );
}

export default memo(SleepPredictionCard);

const styles = StyleSheet.create({
  card: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADII.card,
  },
  texts: { flex: 1 },
  inlineTexts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  estimate: { maxWidth: '60%' },
  details: { flex: 1, textAlign: 'right' },
});
