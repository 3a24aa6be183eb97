import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { formatDate } from '../../i18n/formatters';
import { translateCount } from '../../i18n/importText';
import { updateChild } from '../../services/childService';
import { requestConfirmation } from '../../services/dialogService';
import { findBirthDateConflict } from '../../utils/import/importPreview';
import { findDateError } from '../../utils/timeValidation';
import Banner from '../common/Banner';
import Button from '../common/Button';

const NOTICE_APPEARANCES = {
  vaccine: { tone: 'primary', icon: 'needle' },
  formulaTotal: { tone: 'warning', icon: 'baby-bottle-outline' },
};

/** Warns when the file seems to be about another child than `child`. */
function BirthDateBanner({ preview, child }) {
  const { t } = useTranslation();
  const today = useToday();
  const birthDate = findBirthDateConflict(preview.child, child);
  const values = { name: child.name, profileDate: formatDate(child.birthDate) };

  if (!birthDate) {
    const message = t('import.beforeBirth', values);
    return (
      preview.firstDate < child.birthDate && (
        <Banner tone="warning" icon="cake-variant-outline" message={message} />
      )
    );
  }

  const conflictValues = {
    ...values,
    fileChildName: preview.child.name,
    fileDate: formatDate(birthDate),
  };

  async function handleUpdate() {
    const isConfirmed = await requestConfirmation({
      title: t('import.birthDateTitle', conflictValues),
      message: t('import.birthDateMessage', conflictValues),
      confirmLabel: t('import.birthDateConfirm'),
      isDestructive: false,
    });
    if (isConfirmed) {
      updateChild(child, { birthDate });
    }
  }

  return (
    <Banner
      tone="warning"
      icon="cake-variant-outline"
      title={t('import.checkChild')}
      message={t('import.birthDateConflict', conflictValues)}
    >
      {!findDateError(birthDate, { today }) && (
        <Button
          variant="link"
          color="warning"
          label={t('import.useBirthDate')}
          onPress={handleUpdate}
        />
      )}
    </Banner>
  );
}

/** What a parent should know before importing `preview` for `child`, which can be undefined. */
export default function ImportNotices({ preview, child }) {
  useTranslation();

  return (
    <>
      {child && <BirthDateBanner preview={preview} child={child} />}
      {Object.entries(preview.notices).map(([notice, dates]) => (
        <Banner
          key={notice}
          {...NOTICE_APPEARANCES[notice]}
          message={translateCount(`import.notices.${notice}`, dates.length, {
            date: formatDate(dates[0]),
          })}
        />
      ))}
    </>
  );
}
