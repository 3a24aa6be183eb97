import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeSummary } from '../../../functions/src/domain/sleepAnalysisText';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { formatDateSpan, formatDateTime } from '../../i18n/formatters';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import IconCircle from '../common/IconCircle';

const DIRECTION_ICONS = { up: 'arrow-up', down: 'arrow-down', unchanged: 'equal', unknown: 'help' };
const TREND_TONES = { improved: 'success', worsened: 'warning' };

/** Shows an analysis in the reader's language, whichever parent requested it. */
export default function AnalysisCard({ analysis: { summary, createdAt, isUnsaved } }) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const { headline, basis, findings, disclaimer } = describeSummary(summary, i18n.resolvedLanguage);

  return (
    <Card testID="sleep-analysis" aria-live="polite">
      {isUnsaved && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('sleepTraining.analysis.unsavedTitle')}
          message={t('sleepTraining.analysis.unsavedMessage')}
        />
      )}
      <View style={styles.summary}>
        <AppText role="heading" size="title" weight="bold">
          {headline}
        </AppText>
        <AppText size="small" color="textMuted">
          {t('sleepTraining.analysis.period', {
            dates: formatDateSpan(summary.firstDate, summary.lastDate),
            time: formatDateTime(createdAt, today),
          })}
        </AppText>
        <AppText size="small">{basis}</AppText>
      </View>
      {findings.map(({ name, trend, direction, label, text }) => (
        <View key={name} accessible style={styles.finding}>
          <IconCircle icon={DIRECTION_ICONS[direction]} tone={TREND_TONES[trend]} size={32} />
          <View style={styles.texts}>
            <AppText weight="semibold">{label}</AppText>
            <AppText size="small" color="textMuted">
              {text}
            </AppText>
          </View>
        </View>
      ))}
      <AppText size="small" color="textMuted">
        {disclaimer}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  finding: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
