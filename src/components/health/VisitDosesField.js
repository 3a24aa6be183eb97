import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { describeDoseConflict, getVaccineName, listDoseNoOptions } from '../../i18n/vaccineText';
import { getVaccine, listProducts } from '../../utils/vaccines';
import { listGivenDoses } from '../../utils/vaccineSeries';
import { findAlternativePair, findDoseConflict, listVisitOptions } from '../../utils/vaccineVisits';
import Button from '../common/Button';
import CheckboxRow from '../common/CheckboxRow';
import RadioChips from '../common/RadioChips';
import Field from '../forms/Field';

/**
 * The checklist of a visit. The form's `doses` are `{ vaccineCode, doseNo }`, given on its `date`.
 * The short list has the vaccines due by that date and the products of `listedVaccineCode`.
 */
export default function VisitDosesField({ control, child, vaccineRecords, listedVaccineCode }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const date = useWatch({ control, name: 'date' });

  function validateDoses(values, formValues) {
    if (values.length === 0) {
      return t('health.visit.chooseVaccine');
    }
    const doses = values.map((value) => ({ ...value, vaccine: getVaccine(value.vaccineCode) }));
    const pair = findAlternativePair(doses.map(({ vaccine }) => vaccine));
    if (pair) {
      const [first, second] = pair.map((vaccine) => getVaccineName(vaccine));
      return t('health.visit.alternatives', { first, second });
    }
    const givenDoses = listGivenDoses(vaccineRecords);
    const history = { givenDoses, birthDate: child.birthDate, date: formValues.date };
    const messages = doses.flatMap((dose) => {
      const conflict = findDoseConflict(dose, history);
      return conflict ? [describeDoseConflict(conflict, dose)] : [];
    });
    return messages.length === 0 || messages.join('\n');
  }

  const { field, fieldState } = useController({
    control,
    name: 'doses',
    rules: { validate: validateDoses },
  });
  const findDoseNo = ({ vaccineCode }) =>
    field.value.find((dose) => dose.vaccineCode === vaccineCode)?.doseNo;

  function setDoseNo({ vaccineCode }, doseNo) {
    const others = field.value.filter((dose) => dose.vaccineCode !== vaccineCode);
    field.onChange(doseNo ? [...others, { vaccineCode, doseNo }] : others);
  }

  const options = listVisitOptions({ child, vaccineRecords, date });
  const listedProducts = listedVaccineCode ? listProducts(getVaccine(listedVaccineCode)) : [];
  const shortList = options.filter(
    ({ vaccine, isSuggested }) =>
      isSuggested || listedProducts.includes(vaccine) || findDoseNo(vaccine),
  );

  const renderOption = ({ vaccine, nextDoseNo }) => (
    <View key={vaccine.vaccineCode}>
      <CheckboxRow
        label={getVaccineName(vaccine)}
        isChecked={Boolean(findDoseNo(vaccine))}
        onChange={(isChecked) => setDoseNo(vaccine, isChecked ? nextDoseNo : null)}
      />
      {Boolean(findDoseNo(vaccine)) && vaccine.doseCount > 1 && (
        <RadioChips
          label={t('health.visit.doseNoOf', { name: getVaccineName(vaccine) })}
          options={listDoseNoOptions(vaccine)}
          value={findDoseNo(vaccine)}
          onChange={(doseNo) => setDoseNo(vaccine, doseNo)}
          style={styles.doseNumbers}
        />
      )}
    </View>
  );

  // The error goes above the list, which can be longer than the sheet.
  return (
    <View>
      <Field label={t('health.visit.vaccines')} error={fieldState.error?.message} />
      {(isExpanded ? options : shortList).map(renderOption)}
      {!isExpanded && (
        <Button
          variant="link"
          icon="chevron-down"
          label={t('health.visit.showAll')}
          onPress={() => setIsExpanded(true)}
          style={styles.showAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  doseNumbers: { marginLeft: SPACING.xxl + SPACING.md, columnGap: SPACING.xs },
  showAll: { alignSelf: 'flex-start' },
});
