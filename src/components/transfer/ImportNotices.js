import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { formatDate, joinList } from '../../i18n/formatters';
import { updateChild } from '../../services/childService';
import { requestConfirmation } from '../../services/dialogService';
import { findBirthDateConflict } from '../../utils/import/importPreview';
import { findDateError } from '../../utils/timeValidation';
import Banner from '../common/Banner';
import Button from '../common/Button';

const describeFirstDate = (dates) => ({ date: formatDate(dates[0]) });

/** Each notice's banner, and the function that turns its values into those of its text. */
const NOTICES = {
  vaccine: { tone: 'primary', icon: 'needle', describeValues: describeFirstDate },
  formulaTotal: { tone: 'warning', icon: 'baby-bottle-outline', describeValues: describeFirstDate },
  ignoredColumns: {
    tone: 'warning',
    icon: 'table-column-remove',
    describeValues: (titles) => ({ titles: joinList(titles) }),
  },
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
          style={styles.action}
        />
      )}
    </Banner>
  );
}

/** What a parent should know before importing `preview` for `child`, which can be undefined. */
export default function ImportNotices({ preview, child }) {
  const { t } = useTranslation();

  function renderNotice([notice, values]) {
    const { tone, icon, describeValues } = NOTICES[notice];
    const message = t(`import.notices.${notice}`, {
      count: values.length,
      ...describeValues(values),
    });
    return <Banner key={notice} tone={tone} icon={icon} message={message} />;
  }

  return (
    <>
      {child && <BirthDateBanner preview={preview} child={child} />}
      {Object.entries(preview.notices).map(renderNotice)}
    </>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-end', marginVertical: -SPACING.sm },
});
