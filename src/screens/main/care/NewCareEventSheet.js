import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CareEventForm from '../../../components/care/CareEventForm';
import { useLogCareEvent } from '../../../hooks/useLogCareEvent';
import { useRecord } from '../../../hooks/useRecords';
import { createCareEvent } from '../../../services/careEventService';
import { showToast } from '../../../services/toastService';
import { createCareDraft } from '../../../utils/careDrafts';

/** The form of a record that is saved only on submit. `date` defaults to today. */
export default function NewCareEventSheet({ route }) {
  const { t } = useTranslation();
  const { childId, type, date } = route.params;
  const child = useRecord('children', childId);
  const logCareEvent = useLogCareEvent();
  const [draft] = useState(() => createCareDraft({ childId, type, date, now: Date.now() }));

  function handleSubmit(values) {
    const fields = { childId, type, ...values };
    // The toast of `logCareEvent` would say that this finished sleep has started.
    if (type === 'sleep') {
      createCareEvent(fields);
      showToast({ message: t('history.sleepAdded') });
    } else {
      logCareEvent(fields);
    }
  }

  return <CareEventForm event={draft} subtitle={child.name} onSubmit={handleSubmit} />;
}
