import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../constants/time';
import { useElapsed, useToday } from '../../hooks/useClock';
import { useParentLookup } from '../../hooks/useFamily';
import { formatDateTime, formatElapsed, joinDetails } from '../../i18n/formatters';
import { selectIsRangeComplete } from '../../stores/familyDataSelectors';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import Banner from '../common/Banner';
import HistoryGapBanner from '../common/HistoryGapBanner';

function useDoseText(dose) {
  const { t } = useTranslation();
  const today = useToday();
  const getParent = useParentLookup();
  const elapsedMinutes = useElapsed(dose?.startAt, MINUTE_MS);
  return (
    dose && {
      elapsed: formatElapsed(elapsedMinutes),
      details: joinDetails([
        // An imported dose can have only a note.
        dose.medicineName || dose.note,
        dose.medicineAmount,
        t('medicine.givenBy', {
          time: formatDateTime(dose.startAt, today),
          name: getParent(dose.loggerId).name,
        }),
      ]),
    }
  );
}

/**
 * Says when `medicineName` was last given, and what this phone may not know. Without a matching
 * dose it shows `lastDose` of any medicine, because the partner may have typed another name.
 */
export default function LastDoseBanner({
  medicineName,
  lastMatchingDose,
  lastDose,
  isEditing,
  isLoaded,
  isComplete,
}) {
  const { t } = useTranslation();
  const isOnline = useFamilyDataStore((state) => state.connection === 'online');
  // Records missing from before the matching dose cannot change which dose is the last.
  const isCompleteSinceDose = useFamilyDataStore(
    (state) =>
      Boolean(lastMatchingDose) &&
      selectIsRangeComplete(state, 'careEvents', { from: lastMatchingDose.startAt, to: Infinity }),
  );
  const doseText = useDoseText(lastMatchingDose ?? lastDose);
  const context = isEditing ? 'editing' : 'adding';

  function getTitle() {
    if (lastMatchingDose) {
      return t(`medicine.${context}.lastDose`, doseText);
    }
    if (!medicineName) {
      return null;
    }
    if (!isLoaded) {
      return t('medicine.checking');
    }
    return t(isComplete && isOnline ? `medicine.${context}.noDose` : 'medicine.noDoseOnPhone');
  }

  const title = getTitle();
  const message = lastMatchingDose ? doseText.details : doseText && t('medicine.latest', doseText);

  return (
    <>
      {Boolean(title || message) && (
        <Banner tone="medicine" icon="history" title={title} message={message} />
      )}
      {!isOnline && (
        <Banner tone="warning" icon="cloud-off-outline" message={t('medicine.offline')} />
      )}
      {Boolean(medicineName) && !isComplete && !isCompleteSinceDose && <HistoryGapBanner />}
    </>
  );
}
