import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  countMissingNights,
  MIN_ANALYSIS_NIGHT_COUNT,
} from '../../../functions/src/domain/sleepAnalysis';
import { describeSummary } from '../../../functions/src/domain/sleepAnalysisText';
import { useToday } from '../../hooks/useClock';
import { useSleepAnalyses } from '../../hooks/useSleepPlans';
import { formatDateTime, joinDetails } from '../../i18n/formatters';
import { getErrorMessage } from '../../services/errorService';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import AnalysisCard from './AnalysisCard';
import ExpandableRows from './ExpandableRows';

function AnalysisRow({ analysis: { id, summary, createdAt } }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();

  return (
    <ListRow
      icon="text-box-search-outline"
      title={describeSummary(summary, i18n.resolvedLanguage).headline}
      detail={joinDetails([
        formatDateTime(createdAt, today),
        t('sleepTraining.nightCount', { count: summary.nightCount }),
      ])}
      hasChevron
      onPress={() => navigation.navigate('SleepAnalysis', { analysisId: id })}
    />
  );
}

/** The button that requests an analysis, the latest one in full, and a row for each earlier one. */
export default function AnalysisSection({ plan, nights }) {
  const { t } = useTranslation();
  const { analyses, isLoading, error, requestAnalysis } = useSleepAnalyses(plan, nights);
  const [latestAnalysis, ...earlierAnalyses] = analyses;
  const missingCount = countMissingNights(nights);

  return (
    <>
      <Button
        icon="chart-timeline-variant-shimmer"
        label={
          missingCount > 0
            ? t('sleepTraining.analysis.missingNights', { count: missingCount })
            : t('sleepTraining.analysis.request')
        }
        disabled={missingCount > 0}
        isLoading={isLoading}
        onPress={requestAnalysis}
      />
      {missingCount > 0 && (
        <AppText size="small" color="textMuted" isCentered>
          {t('sleepTraining.analysis.progress', {
            nightCount: MIN_ANALYSIS_NIGHT_COUNT - missingCount,
            minCount: MIN_ANALYSIS_NIGHT_COUNT,
          })}
        </AppText>
      )}
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={
            error.details?.reason ? getErrorMessage(error) : t('sleepTraining.analysis.unavailable')
          }
        />
      )}
      {latestAnalysis && <AnalysisCard analysis={latestAnalysis} />}
      <ExpandableRows
        items={earlierAnalyses}
        initialCount={2}
        renderItem={(analysis) => <AnalysisRow key={analysis.id} analysis={analysis} />}
      />
    </>
  );
}
