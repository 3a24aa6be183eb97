import i18next from 'i18next';
import { createCsvTable } from '../../i18n/exportTables';
import { selectFamily, selectMembers, selectRecords } from '../../stores/familyDataSelectors';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import { toDateString } from '../../utils/dates';
import { formatCsvRows, joinCsv } from '../../utils/export/csv';
import { formatJsonRecords, joinArchive, toPublicProfiles } from '../../utils/export/jsonArchive';
import { createFileName } from '../../utils/fileNames';
import { requestConfirmation } from '../dialogService';
import { getServices } from '../serviceRegistry';
import { LISTENED_COLLECTIONS, TIME_SERIES_COLLECTIONS } from '../sync/syncedCollections';
import { listCollectionSteps, listPhotoSteps, runSteps, selectHasAllRecords } from './exportReader';

// A builder takes `{ signal, onProgress }`, and resolves to `{ text, fileName, mimeType, isComplete }`.

function createExportName(contentNames, isComplete, extension) {
  const suffixes = isComplete ? [] : [i18next.t('export.fileNames.partial')];
  const parts = ['Futaba', ...contentNames, toDateString(Date.now()), ...suffixes];
  return createFileName(parts, extension);
}

/** Returns `{ collections, steps, profiles }`. What is not a time series is in the first part. */
function planArchive({ content, number, range, memories }, state) {
  if (content === 'photos') {
    return { collections: ['photos'], steps: listPhotoSteps(memories) };
  }
  const collections = number === 1 ? LISTENED_COLLECTIONS : TIME_SERIES_COLLECTIONS;
  return {
    collections,
    steps: collections.flatMap((collection) => listCollectionSteps(collection, range)),
    profiles: toPublicProfiles(selectFamily(state), selectMembers(state)),
  };
}

/** `part` is an item of `listArchiveParts`. */
export async function buildJsonFile(part, options) {
  const { content, number, count } = part;
  const state = useFamilyDataStore.getState();
  const { collections, steps, profiles } = planArchive(part, state);
  const result = await runSteps(steps, formatJsonRecords, options);
  const isComplete = result.isComplete && (content === 'photos' || selectHasAllRecords(state));

  const properties = {
    exportedAt: Date.now(),
    isComplete,
    content,
    part: number,
    partCount: count,
  };
  const sectionsByCollection = Object.fromEntries(collections.map((name) => [name, []]));
  result.sections.forEach(({ collection, text }) => sectionsByCollection[collection].push(text));
  const contentNames = [i18next.t(`export.fileNames.${content}`), ...(count > 1 ? [number] : [])];

  return {
    text: joinArchive({ ...properties, ...profiles }, sectionsByCollection),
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

function confirmPartialFile() {
  return requestConfirmation({
    title: i18next.t('export.partialTitle'),
    message: i18next.t('export.partialMessage'),
    confirmLabel: i18next.t('export.partialConfirm'),
    cancelLabel: i18next.t('export.partialCancel'),
    isDestructive: false,
  });
}

/** Runs a builder and opens the share sheet. Resolves to whether a complete file was shared. */
export async function exportFile(buildFile, { signal, onProgress }) {
  onProgress(0);
  const { isComplete, ...file } = await buildFile({ signal, onProgress });
  const shouldShare = !signal.aborted && (isComplete || (await confirmPartialFile()));
  if (shouldShare) {
    await getServices().sharing.shareText(file);
  }
  return shouldShare && isComplete;
}
