import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { useChildRecords } from '../../hooks/useHealthRecords';
import { useReminderPrompt } from '../../hooks/useReminderPermission';
import { describeScheduleSource } from '../../i18n/vaccineText';
import { getUpcomingDosesOfChild } from '../../utils/vaccineSchedule';
import { getSeries, groupDosesByVaccine, listGivenDoses } from '../../utils/vaccineSeries';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Disclaimer from '../common/Disclaimer';
import ListRow from '../common/ListRow';
import Screen from '../common/Screen';
import SectionHeader from '../common/SectionHeader';
import GivenVaccineRow from './GivenVaccineRow';
import ReminderBanner from './ReminderBanner';
import UpcomingDoseRow from './UpcomingDoseRow';

/** A dose without a date sends no reminder, so it is listed above those that are years away. */
const STATUS_ORDER = ['overdue', 'consultDoctor', 'upcoming', 'expired'];

export default function VaccineSection({ child, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const vaccineRecords = useChildRecords('vaccineRecords', child.id);
  const givenDoses = listGivenDoses(vaccineRecords);
  const history = { givenDoses, birthDate: child.birthDate, date: today };
  const upcomingDoses = getUpcomingDosesOfChild(child, vaccineRecords, today);
  useReminderPrompt(upcomingDoses.some(({ status }) => status === 'upcoming'));

  const openRoute = (name, params) => navigation.navigate(name, { childId: child.id, ...params });
  const addAction = { label: t('common.add'), onPress: () => openRoute('VaccineVisit') };
  const isHistoryMissing =
    givenDoses.length === 0 && upcomingDoses.some(({ status }) => status !== 'upcoming');

  function renderGroup(status) {
    const doses = upcomingDoses.filter((dose) => dose.status === status);
    return (
      <Fragment key={status}>
        {doses.length > 0 && <SectionHeader title={t(`health.vaccines.groups.${status}`)} />}
        {doses.map((dose) => (
          <UpcomingDoseRow
            key={dose.vaccineCode}
            dose={dose}
            today={today}
            onRecord={() =>
              openRoute('VaccineVisit', { vaccineCode: dose.vaccineCode, doseNo: dose.doseNo })
            }
          />
        ))}
      </Fragment>
    );
  }

  return (
    <Screen header={header}>
      <ReminderBanner />
      {isHistoryMissing && (
        <Banner
          icon="book-open-variant"
          message={t('health.vaccines.historyHint')}
          action={{ ...addAction, label: t('health.vaccines.enterHistory') }}
        />
      )}
      {STATUS_ORDER.map(renderGroup)}
      <SectionHeader title={t('health.vaccines.groups.given')} action={addAction} />
      {givenDoses.length === 0 && <AppText color="textMuted">{t('health.vaccines.empty')}</AppText>}
      {groupDosesByVaccine(givenDoses).map(({ vaccine, doses }) => (
        <GivenVaccineRow
          key={vaccine.vaccineCode}
          series={getSeries(vaccine, history)}
          doses={doses}
          onPress={() => openRoute('VaccineSeries', { vaccineCode: vaccine.vaccineCode })}
        />
      ))}
      <SectionHeader title={t('health.vaccines.schedule')} />
      <ListRow
        icon="tune-variant"
        title={t('health.selection.title')}
        detail={t('health.selection.detail')}
        hasChevron
        onPress={() => openRoute('VaccineSelection')}
      />
      <AppText size="small" color="textMuted" isCentered>
        {describeScheduleSource()}
      </AppText>
      <Disclaimer />
    </Screen>
  );
}
