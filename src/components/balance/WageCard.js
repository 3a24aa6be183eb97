import { useTranslation } from 'react-i18next';
import { useFamily } from '../../hooks/useFamily';
import { formatDuration, formatYen } from '../../i18n/formatters';
import FigureCard from './FigureCard';
import ParentFigure from './ParentFigure';

export default function WageCard({ summary: { wages, totalMinutes } }) {
  const { t } = useTranslation();
  const { hourlyRateJpy } = useFamily();

  return (
    <FigureCard
      testID="wage-card"
      icon="cash-multiple"
      tone="play"
      title={t('balance.wage.title', { amount: formatYen(wages.totalYen) })}
      detail={t('balance.wage.detail', {
        duration: formatDuration(totalMinutes),
        rate: formatYen(hourlyRateJpy),
      })}
    >
      {wages.shares.map(({ uid, yen }) => (
        <ParentFigure key={uid} uid={uid} value={formatYen(yen)} />
      ))}
    </FigureCard>
  );
}
