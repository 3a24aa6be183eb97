import { useTranslation } from 'react-i18next';
import { CARE_TYPES } from '../../constants/careTypes';
import { useToday } from '../../hooks/useClock';
import { useParentLookup } from '../../hooks/useFamily';
import { useFoodCautions } from '../../hooks/useFoodCautions';
import { describeCareEvent, getCareEventTitle } from '../../i18n/careText';
import { formatDateTime } from '../../i18n/formatters';
import DetailList from '../common/DetailList';
import Sheet from '../common/Sheet';
import LogThankButton from '../thanks/LogThankButton';
import CautionBanner from './CautionBanner';

/** Another parent's event, read-only. */
export default function CareEventDetail({ event }) {
  const { t } = useTranslation();
  const today = useToday();
  const logger = useParentLookup()(event.loggerId);
  const { cautions, childName } = useFoodCautions(event);
  const { icon, tone } = CARE_TYPES[event.type];
  const isSleep = event.type === 'sleep';

  const items = [
    {
      label: t(isSleep ? 'care.fields.sleepStartAt' : 'care.fields.startAt'),
      value: formatDateTime(event.startAt, today),
    },
    {
      label: t('care.fields.endAt'),
      value: isSleep && event.endAt && formatDateTime(event.endAt, today),
    },
    { label: t('care.fields.details'), value: describeCareEvent(event) },
    { label: t('care.fields.note'), value: event.note },
  ];

  return (
    <Sheet
      icon={icon}
      tone={tone}
      title={getCareEventTitle(event)}
      subtitle={t('common.loggedBy', { name: logger.name })}
      footer={<LogThankButton log={event} />}
    >
      <DetailList items={items} />
      {cautions.length > 0 && <CautionBanner cautions={cautions} childName={childName} />}
    </Sheet>
  );
}
