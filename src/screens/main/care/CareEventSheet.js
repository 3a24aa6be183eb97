import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CareEventDetail from '../../../components/care/CareEventDetail';
import CareEventForm from '../../../components/care/CareEventForm';
import MissingRecordSheet from '../../../components/common/MissingRecordSheet';
import { useUid } from '../../../hooks/useFamily';
import { useRecord } from '../../../hooks/useRecords';
import { deleteCareEvent, updateCareEvent } from '../../../services/careEventService';

/** Opens the signed-in parent's event for editing, and another parent's read-only. */
export default function CareEventSheet({ route }) {
  const { t } = useTranslation();
  const uid = useUid();
  const event = useRecord('careEvents', route.params.eventId);
  // Edits are computed against the version that the form opened with.
  const [openedEvent] = useState(event);

  if (openedEvent?.loggerId !== uid) {
    return event ? <CareEventDetail event={event} /> : <MissingRecordSheet />;
  }

  return (
    <CareEventForm
      event={openedEvent}
      subtitle={t('common.loggedByYou')}
      onSubmit={(values) => updateCareEvent(openedEvent, values)}
      onDelete={() => deleteCareEvent(openedEvent)}
    />
  );
}
