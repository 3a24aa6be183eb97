import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import MissingRecordSheet from '../../../components/common/MissingRecordSheet';
import ChoiceField from '../../../components/forms/ChoiceField';
import FormSheet from '../../../components/forms/FormSheet';
import HealthDateField from '../../../components/health/HealthDateField';
import { HEALTH_ICONS } from '../../../constants/health';
import { useGivenDoses } from '../../../hooks/useHealthRecords';
import { useRecord } from '../../../hooks/useRecords';
import { describeDoseConflict, getVaccineName, listDoseNoOptions } from '../../../i18n/vaccineText';
import { deleteGivenDose, updateGivenDose } from '../../../services/vaccineService';
import { findDoseConflict } from '../../../utils/vaccineVisits';

/** Corrects or deletes one given dose. */
export default function VaccineDoseSheet({ route }) {
  const { t } = useTranslation();
  const { childId, doseKey } = route.params;
  const child = useRecord('children', childId);
  const givenDoses = useGivenDoses(childId);
  // Edits are computed against the version that the form opened with.
  const [dose] = useState(givenDoses.find(({ key }) => key === doseKey));
  const form = useForm({ defaultValues: { date: dose?.date, doseNo: dose?.doseNo } });

  if (!dose) {
    return <MissingRecordSheet />;
  }

  function validateOrder(date, { doseNo }) {
    const editedDose = { vaccine: dose.vaccine, doseNo };
    const otherDoses = givenDoses.filter(({ key }) => key !== doseKey);
    const history = { givenDoses: otherDoses, birthDate: child.birthDate, date };
    const conflict = findDoseConflict(editedDose, history);
    return conflict ? describeDoseConflict(conflict, editedDose) : true;
  }

  return (
    <FormSheet
      form={form}
      {...HEALTH_ICONS.vaccine}
      title={getVaccineName(dose.vaccine)}
      subtitle={child.name}
      onSubmit={(values) => updateGivenDose(dose, values)}
      onDelete={() => deleteGivenDose(dose)}
    >
      {dose.vaccine.doseCount > 1 && (
        <ChoiceField
          control={form.control}
          name="doseNo"
          label={t('health.visit.doseNo')}
          options={listDoseNoOptions(dose.vaccine)}
          isRequired
        />
      )}
      <HealthDateField control={form.control} child={child} validate={validateOrder} />
    </FormSheet>
  );
}
