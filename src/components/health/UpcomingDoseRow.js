import { useTranslation } from 'react-i18next';
import { HEALTH_ICONS } from '../../constants/health';
import { describeDueDate, getDoseTitle } from '../../i18n/vaccineText';
import Button from '../common/Button';
import ListRow from '../common/ListRow';

const ASK_DOCTOR_APPEARANCE = { icon: 'stethoscope', tone: 'warning' };
const APPEARANCES = {
  overdue: { ...HEALTH_ICONS.vaccine, tone: 'danger', detailColor: 'danger' },
  upcoming: HEALTH_ICONS.vaccine,
  consultDoctor: ASK_DOCTOR_APPEARANCE,
  expired: ASK_DOCTOR_APPEARANCE,
};

/** `dose` is an item of `getUpcomingDoses`. */
export default function UpcomingDoseRow({ dose, today, onRecord }) {
  const { t } = useTranslation();
  const title = getDoseTitle(dose);
  const isDue = dose.status === 'overdue' || (dose.status === 'upcoming' && dose.dueDate <= today);

  return (
    <ListRow
      testID={`${dose.status}-dose-row`}
      accessible
      {...APPEARANCES[dose.status]}
      title={title}
      detail={describeDueDate(dose, today)}
      accessory={
        <Button
          variant={isDue ? 'pill' : 'quietPill'}
          label={t('health.vaccines.record')}
          aria-label={t('health.vaccines.recordDose', { title })}
          onPress={onRecord}
        />
      }
    />
  );
}
