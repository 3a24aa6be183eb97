import { useState } from 'react';
import CareEventForm from '../../../components/care/CareEventForm';
import { useLogCareEvent } from '../../../hooks/useLogCareEvent';
import { useRecord } from '../../../hooks/useRecords';
import { createCareDraft } from '../../../utils/careDrafts';

/** The form of a record that is saved only on submit. `date` defaults to today. */
export default function NewCareEventSheet({ route }) {
  const { childId, type, date } = route.params;
  const child = useRecord('children', childId);
  const logCareEvent = useLogCareEvent();
  const [draft] = useState(() => createCareDraft({ childId, type, date, now: Date.now() }));

  const handleSubmit = (values) => logCareEvent({ childId, type, ...values });

  return <CareEventForm event={draft} subtitle={child.name} onSubmit={handleSubmit} />;
}
