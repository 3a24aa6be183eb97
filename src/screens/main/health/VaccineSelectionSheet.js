import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import ChoiceField from '../../../components/forms/ChoiceField';
import FormSheet from '../../../components/forms/FormSheet';
import SwitchField from '../../../components/forms/SwitchField';
import { useGivenDoses } from '../../../hooks/useHealthRecords';
import { useRecord } from '../../../hooks/useRecords';
import { getVaccineName } from '../../../i18n/vaccineText';
import { updateChild } from '../../../services/childService';
import { getVaccine, isCountedToward, listProducts } from '../../../utils/vaccines';
import { findSelectedProduct } from '../../../utils/vaccineSeries';

const ROTAVIRUS = getVaccine('rota1');
const MUMPS = getVaccine('mumps');
const INFLUENZA = getVaccine('influenza');

/** A recorded rotavirus dose decides the product, so the form opens with that one. */
function toFormValues({ vaccineSelections }, givenDoses) {
  const findCode = (vaccine) =>
    findSelectedProduct(vaccine, vaccineSelections)?.vaccineCode ?? null;
  const rotavirusDose = givenDoses.find(({ vaccine }) => isCountedToward(vaccine, ROTAVIRUS));
  return {
    rotavirus: rotavirusDose?.vaccine.vaccineCode ?? findCode(ROTAVIRUS),
    influenza: findCode(INFLUENZA),
    isMumpsFollowed: findCode(MUMPS) !== null,
  };
}

function toVaccineSelections({ rotavirus, influenza, isMumpsFollowed }) {
  return [rotavirus, isMumpsFollowed && MUMPS.vaccineCode, influenza].filter(Boolean);
}

/** Chooses the rotavirus product and the voluntary vaccines that a child's schedule lists. */
export default function VaccineSelectionSheet({ route }) {
  const { t } = useTranslation();
  // Edits are computed against the version that the form opened with.
  const [child] = useState(useRecord('children', route.params.childId));
  const givenDoses = useGivenDoses(child.id);
  const form = useForm({ defaultValues: toFormValues(child, givenDoses) });

  const renderProductField = (name, vaccine) => (
    <ChoiceField
      control={form.control}
      name={name}
      label={t(`health.selection.${name}`)}
      hint={t(`health.selection.${name}Hint`)}
      options={[
        ...listProducts(vaccine).map(({ vaccineCode }) => ({
          value: vaccineCode,
          label: t(`health.selection.products.${vaccineCode}`),
        })),
        { value: null, label: t(`health.selection.${name}None`) },
      ]}
    />
  );

  return (
    <FormSheet
      form={form}
      icon="tune-variant"
      title={t('health.selection.title')}
      subtitle={child.name}
      onSubmit={(values) => updateChild(child, { vaccineSelections: toVaccineSelections(values) })}
    >
      {renderProductField('rotavirus', ROTAVIRUS)}
      {renderProductField('influenza', INFLUENZA)}
      <SwitchField
        control={form.control}
        name="isMumpsFollowed"
        label={getVaccineName(MUMPS)}
        detail={t('health.selection.mumpsHint')}
      />
      <AppText size="small" color="textMuted">
        {t('health.selection.startedHint')}
      </AppText>
    </FormSheet>
  );
}
