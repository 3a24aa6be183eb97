import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../i18n/formatters';
import FigureCard from './FigureCard';
import SharePie from './SharePie';

export default function NightCard({ night: { totalMinutes, shares } }) {
  const { t } = useTranslation();
  const title = t('balance.night.title');
  const detail = t(totalMinutes > 0 ? 'balance.night.detail' : 'balance.night.empty', {
    duration: formatDuration(totalMinutes),
  });

  return (
    <FigureCard icon="weather-night" tone="sleep" title={title} detail={detail}>
      {totalMinutes > 0 && <SharePie title={title} shares={shares} />}
    </FigureCard>
  );
}
