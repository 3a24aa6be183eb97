import { useTranslation } from 'react-i18next';
import { HEALTH_ICONS } from '../../constants/health';
import { formatDate } from '../../i18n/formatters';
import { getVaccineName } from '../../i18n/vaccineText';
import { findSyncStatus } from '../../utils/vaccineSeries';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

/** `series` is the result of `getSeries`, and `doses` are those given with its own product. */
export default function GivenVaccineRow({ series, doses, onPress }) {
  const { t } = useTranslation();
  const { vaccine, doseCount } = series;
  const givenCount = Math.min(series.lastDoseNo, doseCount);

  const progress = Array.from({ length: doseCount }, (_, index) => (
    <Icon
      key={index}
      size={17}
      name={index < givenCount ? 'check-circle' : 'circle-outline'}
      color={index < givenCount ? HEALTH_ICONS.givenVaccine.tone : 'textMuted'}
    />
  ));
  const detail = vaccine.repeatsAnnually
    ? t('health.vaccines.lastGiven', { date: formatDate(doses.at(-1).date) })
    : t('health.vaccines.progress', { givenCount, count: doseCount });

  return (
    <ListRow
      testID="given-vaccine-row"
      {...HEALTH_ICONS.givenVaccine}
      title={getVaccineName(vaccine, 'shortName')}
      detail={detail}
      syncStatus={findSyncStatus(doses)}
      value={vaccine.repeatsAnnually ? undefined : progress}
      onPress={onPress}
    />
  );
}
