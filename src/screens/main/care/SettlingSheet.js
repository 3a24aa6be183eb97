import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SettlingFields from '../../../components/care/SettlingFields';
import MissingRecordSheet from '../../../components/common/MissingRecordSheet';
import FormSheet from '../../../components/forms/FormSheet';
import { CARE_TYPES } from '../../../constants/careTypes';
import { useRecord } from '../../../hooks/useRecords';
import { getCareEventTitle } from '../../../i18n/careText';
import { stopSleep } from '../../../services/careEventService';

/** Asks how settling went. The sleep has already ended, so closing the sheet loses nothing. */
export default function SettlingSheet({ navigation, route }) {
  const { t } = useTranslation();
  const sleep = useRecord('careEvents', route.params.eventId);
  const form = useForm({
    defaultValues: { settleMin: sleep?.settleMin ?? null, difficulty: sleep?.difficulty ?? null },
  });

  if (!sleep) {
    return <MissingRecordSheet />;
  }

  return (
    <FormSheet
      form={form}
      icon={CARE_TYPES.sleep.icon}
      tone={CARE_TYPES.sleep.tone}
      title={t('care.settlingTitle')}
      subtitle={getCareEventTitle(sleep)}
      onSubmit={(values) => stopSleep(sleep, { ...values, endAt: sleep.endAt })}
      secondaryAction={{ label: t('common.skip'), onPress: navigation.goBack }}
    >
      <SettlingFields control={form.control} />
    </FormSheet>
  );
}
