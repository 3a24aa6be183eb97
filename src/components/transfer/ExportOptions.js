import { useTranslation } from 'react-i18next';
import { PHOTOS_PER_EXPORT_FILE } from '../../constants/transfer';
import { getPartCount, selectPhotoCount } from '../../services/transfer/exportReader';
import { buildCsvFile, buildJsonFile } from '../../services/transfer/exportService';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';

const CSV_ICONS = {
  careEvents: { icon: 'baby-bottle-outline', tone: 'bottle' },
  choreLogs: { icon: 'basket-outline', tone: 'bath' },
};

/** The files that a family can export. `onExport` gets the builder of the pressed one. */
export default function ExportOptions({ onExport }) {
  const { t } = useTranslation();
  const photoCount = useFamilyDataStore(selectPhotoCount);
  const photoParts = Array.from({ length: getPartCount(photoCount) - 1 }, (_, index) => index + 2);

  return (
    <>
      <SectionHeader title={t('export.archive')} detail="JSON" />
      <ListRow
        icon="archive-arrow-down-outline"
        title={t('export.all')}
        detail={t(photoParts.length > 0 ? 'export.allDetailFirstPhotos' : 'export.allDetail', {
          photoCount: PHOTOS_PER_EXPORT_FILE,
        })}
        hasChevron
        onPress={() => onExport((options) => buildJsonFile(1, options))}
      />
      {photoParts.map((part) => (
        <ListRow
          key={part}
          icon="image-multiple-outline"
          tone="breast"
          title={t('export.photoPart', {
            first: (part - 1) * PHOTOS_PER_EXPORT_FILE + 1,
            last: Math.min(part * PHOTOS_PER_EXPORT_FILE, photoCount),
          })}
          hasChevron
          onPress={() => onExport((options) => buildJsonFile(part, options))}
        />
      ))}
      <SectionHeader title={t('export.spreadsheets')} detail="CSV" />
      {Object.entries(CSV_ICONS).map(([collection, icon]) => (
        <ListRow
          key={collection}
          {...icon}
          title={t(`export.tables.${collection}.title`)}
          detail={t(`export.tables.${collection}.detail`)}
          hasChevron
          onPress={() => onExport((options) => buildCsvFile(collection, options))}
        />
      ))}
      <AppText size="small" color="textMuted">
        {t('export.privacy')}
      </AppText>
    </>
  );
}
