import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ILLNESS_CHART_DAYS } from '../../constants/health';
import { addDaysToDate, countDaysBetween } from '../../utils/dates';
import { getEpisodeDates, groupIntoEpisodes, listTemperatures } from '../../utils/illness';
import RadioChips from '../common/RadioChips';
import TemperatureCard from './TemperatureCard';

/** The last days' temperatures. It opens on the closest range that holds the latest episode. */
export default function RecentTemperatureCard({ items, today }) {
  const { t } = useTranslation();
  const [chosenDayCount, setChosenDayCount] = useState(null);
  const latestEpisode = groupIntoEpisodes(listTemperatures(items)).at(-1);
  if (!latestEpisode) {
    return null;
  }
  const elapsedDays = countDaysBetween(getEpisodeDates(latestEpisode).firstDate, today);
  const dayCount = chosenDayCount ?? ILLNESS_CHART_DAYS.find((count) => elapsedDays < count);

  return (
    <TemperatureCard items={items} firstDate={addDaysToDate(today, 1 - dayCount)} lastDate={today}>
      <RadioChips
        label={t('health.chartRange')}
        options={ILLNESS_CHART_DAYS.map((value) => ({
          value,
          label: t('health.illness.range', { days: value }),
        }))}
        value={dayCount}
        onChange={setChosenDayCount}
      />
    </TemperatureCard>
  );
}
