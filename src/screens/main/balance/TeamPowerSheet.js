import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import ListRow from '../../../components/common/ListRow';
import Sheet from '../../../components/common/Sheet';
import { THANK_YOU_STYLE } from '../../../i18n/balanceText';
import { formatDuration } from '../../../i18n/formatters';
import { DAILY_TARGETS, TEAM_POWER_MAXIMUMS } from '../../../utils/teamPower';

const PART_STYLES = {
  care: { icon: 'clock-outline', tone: 'diaper' },
  sharing: { icon: 'scale-balance', tone: 'primary' },
  thanks: THANK_YOU_STYLE,
};

/** Explains the three parts of the index with the figures of one period. */
export default function TeamPowerSheet({ route }) {
  const { t } = useTranslation();
  const { teamPower, totalMinutes, thankYouCount, dayCount } = route.params;
  const figures = {
    duration: formatDuration(totalMinutes / dayCount),
    targetDuration: formatDuration(DAILY_TARGETS.minutes),
    thankYouCount,
    dailyTargetCount: DAILY_TARGETS.thankYouCount,
  };

  return (
    <Sheet
      title={`${t('balance.power.title')} ${teamPower.index}`}
      subtitle={t('balance.power.explain')}
    >
      {Object.entries(TEAM_POWER_MAXIMUMS).map(([key, maximum]) => (
        <ListRow
          key={key}
          accessible
          {...PART_STYLES[key]}
          title={`${t(`balance.power.parts.${key}`)} ${teamPower.parts[key]} / ${maximum}`}
        >
          <AppText size="small" color="textMuted">
            {t(`balance.power.explanations.${key}`, figures)}
          </AppText>
        </ListRow>
      ))}
      <AppText size="small" color="textMuted">
        {t('balance.power.minutesNote')}
      </AppText>
    </Sheet>
  );
}
