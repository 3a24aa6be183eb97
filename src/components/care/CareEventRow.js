import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CARE_TYPES } from '../../constants/careTypes';
import { describeCareEvent, getCareEventTitle } from '../../i18n/careText';
import { formatDate, formatTime, joinDetails } from '../../i18n/formatters';
import { toDateString } from '../../utils/dates';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';

/** A row of the timeline of `date`. A sleep that began on an earlier day shows that day too. */
function CareEventRow({ event, date, isOverlapping = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = CARE_TYPES[event.type];
  const startDate = toDateString(event.startAt);
  const datePrefix = startDate === date ? '' : `${formatDate(startDate, 'short')}\n`;

  return (
    <ListRow
      testID="care-event-row"
      icon={icon}
      tone={tone}
      title={getCareEventTitle(event)}
      detail={joinDetails([describeCareEvent(event), event.note])}
      value={datePrefix + formatTime(event.startAt)}
      uid={event.loggerId}
      syncStatus={event.syncStatus}
      onPress={() => navigation.navigate('CareEvent', { eventId: event.id })}
    >
      {isOverlapping && (
        <AppText size="small" color="warning">
          {t('care.overlap')}
        </AppText>
      )}
    </ListRow>
  );
}

export default memo(CareEventRow);
