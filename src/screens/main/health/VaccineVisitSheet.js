import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Banner from '../../../components/common/Banner';
import FormSheet from '../../../components/forms/FormSheet';
import HealthDateField from '../../../components/health/HealthDateField';
import VisitDosesField from '../../../components/health/VisitDosesField';
import { HEALTH_ICONS } from '../../../constants/health';
import { useToday } from '../../../hooks/useClock';
import { useChildRecords } from '../../../hooks/useHealthRecords';
import { useRecord } from '../../../hooks/useRecords';
import { formatDate } from '../../../i18n/formatters';
import { showToast } from '../../../services/toastService';
import { recordVaccineVisit } from '../../../services/vaccineService';
import { getVaccine } from '../../../utils/vaccines';
import { listGivenDoses } from '../../../utils/vaccineSeries';
import { isProductKnown } from '../../../utils/vaccineVisits';

/** The route's dose starts checked, unless that would guess which product was given. */
function listInitialDoses({ vaccineCode, doseNo }, { child, vaccineRecords, date }) {
  const history = { givenDoses: listGivenDoses(vaccineRecords), birthDate: child.birthDate, date };
  return vaccineCode && isProductKnown(getVaccine(vaccineCode), history, child.vaccineSelections)
    ? [{ vaccineCode, doseNo }]
    : [];
}

/** Records the doses of one visit, or of several in a row. */
export default function VaccineVisitSheet({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const child = useRecord('children', route.params.childId);
  const vaccineRecords = useChildRecords('vaccineRecords', child.id);
  const [savedMessage, setSavedMessage] = useState(null);
  const [initialDoses] = useState(() =>
    listInitialDoses(route.params, { child, vaccineRecords, date: today }),
  );
  const form = useForm({ defaultValues: { date: today, doses: initialDoses } });

  /** Returns the confirmation to show. */
  function saveVisit({ date, doses }) {
    recordVaccineVisit({ childId: child.id, date, doses });
    return t('health.visit.saved', { count: doses.length, date: formatDate(date) });
  }

  function saveAndContinue(values) {
    const message = saveVisit(values);
    setSavedMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
    form.reset({ date: values.date, doses: [] });
  }

  return (
    <FormSheet
      form={form}
      {...HEALTH_ICONS.vaccine}
      title={t('health.visit.title')}
      subtitle={child.name}
      onSubmit={(values) => showToast({ message: saveVisit(values) })}
      secondaryAction={{
        label: t('health.visit.saveAndContinue'),
        onPress: form.handleSubmit(saveAndContinue),
      }}
    >
      {savedMessage !== null && (
        <Banner
          tone="success"
          icon="check-circle"
          title={savedMessage}
          message={t('health.visit.nextHint')}
        />
      )}
      <HealthDateField control={form.control} child={child} />
      <VisitDosesField
        control={form.control}
        child={child}
        vaccineRecords={vaccineRecords}
        listedVaccineCode={route.params.vaccineCode}
      />
    </FormSheet>
  );
}
