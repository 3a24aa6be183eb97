import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HEALTH_ICONS } from '../../constants/health';
import { useToday } from '../../hooks/useClock';
import { formatRelativeDate, formatTime, joinDetails } from '../../i18n/formatters';
import { formatSymptoms, formatTemperature } from '../../i18n/healthText';
import { toDateString } from '../../utils/dates';
import CareEventRow from '../care/CareEventRow';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';

/** An item of `listIllnessItems`. It gets a date heading unless `previousItem` is of the same day. */
export default function IllnessRow({ item, previousItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { at, entry, medicineDose } = item;
  const date = toDateString(at);
  const isFirstOfDay = !previousItem || toDateString(previousItem.at) !== date;

  function renderEntry({ id, childId, tempC, symptoms, note, syncStatus }) {
    const summary = joinDetails([tempC && formatTemperature(tempC), formatSymptoms(symptoms)]);
    return (
      <ListRow
        testID="illness-entry-row"
        {...HEALTH_ICONS.illness}
        title={summary || t('health.illness.note')}
        detail={note}
        value={formatTime(at)}
        syncStatus={syncStatus}
        onPress={() => navigation.navigate('IllnessEntry', { childId, entryId: id })}
      />
    );
  }

  return (
    <>
      {isFirstOfDay && <SectionHeader title={formatRelativeDate(date, today)} />}
      {entry ? renderEntry(entry) : <CareEventRow event={medicineDose} date={date} />}
    </>
  );
}
