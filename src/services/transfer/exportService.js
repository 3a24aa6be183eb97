import i18next from 'i18next';
import { FAMILY_COLLECTIONS } from '../../../functions/src/domain/collections';
import { createCsvTable } from '../../i18n/exportTables';
import { selectFamily, selectMembers, selectRecords } from '../../stores/familyDataSelectors';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import { toDateString } from '../../utils/dates';
import { formatCsvRows, joinCsv } from '../../utils/export/csv';
import { formatJsonRecords, joinArchive, toPublicProfiles } from '../../utils/export/jsonArchive';
import { createFileName } from '../../utils/fileNames';
import { getServices } from '../serviceRegistry';
import { LISTENED_COLLECTIONS } from '../sync/syncedCollections';
import {
  getPartCount,
  listCollectionSteps,
  listPhotoSteps,
  runSteps,
  selectHasAllRecords,
  selectPhotoCount,
} from './exportReader';

// A builder takes `{ signal, onProgress }`, and resolves to `{ text, fileName, mimeType, isComplete }`.

function createExportName(contentNames, isComplete, extension) {
  const suffixes = isComplete ? [] : [i18next.t('export.fileNames.partial')];
  const parts = ['Futaba', ...contentNames, toDateString(Date.now()), ...suffixes];
  return createFileName(parts, extension);
}

/** Part 1 holds every record and the first photos. Each later part holds only photos. */
export async function buildJsonFile(part, options) {
  const state = useFamilyDataStore.getState();
  const hasRecords = part === 1;
  const recordSteps = hasRecords ? LISTENED_COLLECTIONS.flatMap(listCollectionSteps) : [];
  const steps = [...recordSteps, ...listPhotoSteps(part)];
  const result = await runSteps(steps, formatJsonRecords, options);
  const isComplete = result.isComplete && (!hasRecords || selectHasAllRecords(state));

  const properties = {
    exportedAt: Date.now(),
    isComplete,
    part,
    partCount: getPartCount(selectPhotoCount(state)),
    ...(hasRecords && toPublicProfiles(selectFamily(state), selectMembers(state))),
  };
  const collections = hasRecords ? Object.keys(FAMILY_COLLECTIONS) : ['photos'];
  const sectionsByCollection = Object.fromEntries(collections.map((name) => [name, []]));
  result.sections.forEach(({ collection, text }) => sectionsByCollection[collection].push(text));

  const contentNames = hasRecords
    ? [i18next.t('export.fileNames.all')]
    : [i18next.t('export.fileNames.photos'), part];
  return {
    text: joinArchive(properties, sectionsByCollection),
    fileName: createExportName(contentNames, isComplete, 'json'),
    mimeType: 'application/json',
    isComplete,
  };
}

/** `collection` is careEvents or choreLogs. */
export async function buildCsvFile(collection, options) {
  const state = useFamilyDataStore.getState();
  const { titles, toCells } = createCsvTable(collection, {
    members: selectMembers(state),
    children: selectRecords(state, 'children'),
    choreTypes: selectRecords(state, 'choreTypes'),
  });
  const formatRecords = (records) => formatCsvRows(records.map(toCells));
  const result = await runSteps(listCollectionSteps(collection), formatRecords, options);
  const isComplete = result.isComplete && state.historyStarts[collection] === 0;

  return {
    text: joinCsv(
      titles,
      result.sections.map(({ text }) => text),
    ),
    fileName: createExportName([i18next.t(`export.fileNames.${collection}`)], isComplete, 'csv'),
    mimeType: 'text/csv',
    isComplete,
  };
}

export function shareExportFile({ text, fileName, mimeType }) {
  return getServices().sharing.shareText({ text, fileName, mimeType });
}
