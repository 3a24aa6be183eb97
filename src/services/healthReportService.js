import i18next from '../i18n';
import { selectRecords } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { getDateRange } from '../utils/dates';
import { createFileName } from '../utils/fileNames';
import { isMedicineDoseOf } from '../utils/illness';
import { createHealthReport } from './healthReport/reportDocument';
import { getServices } from './serviceRegistry';
import { getSyncEngine } from './session/familySession';

/** Builds a child's health PDF from the records on this phone, and opens the share sheet. */
export async function shareHealthReport({ child, firstDate, lastDate, today }) {
  const range = getDateRange(firstDate, lastDate);
  const { records, isComplete } = await getSyncEngine().readRange('careEvents', range);
  const listChildRecords = (collection) =>
    selectRecords(useFamilyDataStore.getState(), collection).filter(
      ({ childId }) => childId === child.id,
    );

  const html = createHealthReport({
    child,
    firstDate,
    lastDate,
    today,
    growthEntries: listChildRecords('growthEntries'),
    vaccineRecords: listChildRecords('vaccineRecords'),
    illnessEntries: listChildRecords('illnessEntries'),
    medicineDoses: records.filter((event) => isMedicineDoseOf(child.id, event)),
    isComplete,
  });
  const nameParts = [i18next.t('health.report.title'), child.name, firstDate, lastDate];
  await getServices().sharing.sharePdf({ html, fileName: createFileName(nameParts, 'pdf') });
}
