import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/common/EmptyState';
import ListRow from '../../../components/common/ListRow';
import Sheet from '../../../components/common/Sheet';
import { HEALTH_ICONS } from '../../../constants/health';
import { useGivenDoses } from '../../../hooks/useHealthRecords';
import { useRecord } from '../../../hooks/useRecords';
import { formatAge, formatDate, joinDetails } from '../../../i18n/formatters';
import { getVaccineName } from '../../../i18n/vaccineText';
import { getVaccine, isCountedToward } from '../../../utils/vaccines';
import { findSyncStatus } from '../../../utils/vaccineSeries';

/** Lists the doses of one vaccine, with those of other products that count toward it. */
export default function VaccineSeriesSheet({ navigation, route }) {
  const { t } = useTranslation();
  const { childId, vaccineCode } = route.params;
  const child = useRecord('children', childId);
  const vaccine = getVaccine(vaccineCode);
  const doses = useGivenDoses(childId).filter((dose) => isCountedToward(dose.vaccine, vaccine));

  const describeDose = (dose) =>
    joinDetails([
      formatAge(child.birthDate, dose.date),
      dose.vaccine !== vaccine && getVaccineName(dose.vaccine),
      dose.records.some(({ date }) => date !== dose.date) && t('health.vaccines.twoDates'),
    ]);

  return (
    <Sheet {...HEALTH_ICONS.givenVaccine} title={getVaccineName(vaccine)} subtitle={child.name}>
      {doses.length === 0 && (
        <EmptyState {...HEALTH_ICONS.vaccine} message={t('health.vaccines.empty')} />
      )}
      {doses.map((dose) => (
        <ListRow
          key={dose.key}
          testID="given-dose-row"
          title={joinDetails([
            t('health.vaccines.doseNo', { doseNo: dose.doseNo }),
            formatDate(dose.date),
          ])}
          detail={describeDose(dose)}
          syncStatus={findSyncStatus([dose])}
          hasChevron
          onPress={() => navigation.navigate('VaccineDose', { childId, doseKey: dose.key })}
        />
      ))}
    </Sheet>
  );
}
