import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { formatMonthRange } from '../../i18n/memoryText';
import { listArchiveParts } from '../../services/transfer/exportReader';
import { buildCsvFile, buildJsonFile } from '../../services/transfer/exportService';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';

const ARCHIVE_ICONS = {
  records: { icon: 'archive-arrow-down-outline' },
  photos: { icon: 'image-multiple-outline', tone: 'breast' },
};
const CSV_ICONS = {
  careEvents: { icon: 'baby-bottle-outline', tone: 'bottle' },
  choreLogs: { icon: 'basket-outline', tone: 'bath' },
};
const CREATED_ICON = { icon: 'check', tone: 'success' };

function describePart(part, t) {
  if (part.content === 'photos') {
    return t('export.photoCount', { count: part.memories.length });
  }
  return part.count > 1 ? formatMonthRange(part) : t('export.recordsDetail');
}

/**
 * The files that a family can export. `onExport` gets the pressed file's key and builder, and the
 * files in `createdKeys` are marked.
 */
export default function ExportOptions({ createdKeys, onExport }) {
  const { t } = useTranslation();
  // The parts follow the months in the cache, which grow while older records download.
  useFamilyDataStore((state) => state.historyStarts);
  const parts = listArchiveParts(useRecords('memories'));

  function renderFile({ key, appearance, title, detail, buildFile }) {
    const isCreated = createdKeys.includes(key);
    return (
      <ListRow
        key={key}
        {...(isCreated ? CREATED_ICON : appearance)}
        title={title}
        detail={joinDetails([isCreated && t('export.created'), detail])}
        hasChevron
        onPress={() => onExport(key, buildFile)}
      />
    );
  }

  function renderPart(part) {
    const { content, number, count } = part;
    const title = t(`export.contents.${content}`);
    return renderFile({
      key: `${content}/${number}/${count}`,
      appearance: ARCHIVE_ICONS[content],
      title: count > 1 ? t('export.partTitle', { title, number, partCount: count }) : title,
      detail: describePart(part, t),
      buildFile: (options) => buildJsonFile(part, options),
    });
  }

  const renderTable = (collection) =>
    renderFile({
      key: collection,
      appearance: CSV_ICONS[collection],
      title: t(`export.tables.${collection}.title`),
      detail: t(`export.tables.${collection}.detail`),
      buildFile: (options) => buildCsvFile(collection, options),
    });

  return (
    <>
      <SectionHeader title={t('export.archive')} detail="JSON" />
      {parts.length > 1 && (
        <AppText size="small" color="textMuted">
          {t('export.severalFiles', { fileCount: parts.length })}
        </AppText>
      )}
      {parts.map(renderPart)}
      <SectionHeader title={t('export.spreadsheets')} detail="CSV" />
      {Object.keys(CSV_ICONS).map(renderTable)}
      <AppText size="small" color="textMuted">
        {t('export.privacy')}
      </AppText>
    </>
  );
}
