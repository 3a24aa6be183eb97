import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';
import Sheet from './Sheet';

/** Shown instead of a record that was deleted. */
export default function MissingRecordSheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.missingRecordTitle')}>
      <EmptyState icon="delete-empty-outline" message={t('common.missingRecordMessage')} />
    </Sheet>
  );
}
