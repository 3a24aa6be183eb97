import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../../functions/src/domain/limits';
import { useCareHistory } from '../../hooks/useCareHistory';
import { isSameName, listDistinctTexts } from '../../utils/careTextHistory';
import TextField from '../forms/TextField';
import LastDoseBanner from './LastDoseBanner';
import SuggestionChips from './SuggestionChips';

const MAX_CHIP_COUNT = 4;

/** A text field that offers the values which `doses` have for it. */
function DoseTextField({ control, name, doses, chipsLabel, ...fieldProps }) {
  const { field } = useController({ control, name });
  const texts = listDistinctTexts(
    doses.map((dose) => dose[name]),
    { maxCount: MAX_CHIP_COUNT },
  );

  return (
    <TextField
      control={control}
      name={name}
      maxLength={MAX_LENGTHS.title}
      autoCorrect={false}
      {...fieldProps}
    >
      <SuggestionChips
        label={chipsLabel}
        texts={texts}
        selectedText={field.value}
        onSelect={field.onChange}
      />
    </TextField>
  );
}

export default function MedicineFields({ control, event }) {
  const { t } = useTranslation();
  const medicineName = useWatch({ control, name: 'medicineName' }).trim();
  const { events, isLoaded, isComplete } = useCareHistory(event.childId, 'medicine');
  const otherDoses = events.filter(({ id }) => id !== event.id);
  const matchingDoses = otherDoses.filter(
    (dose) => medicineName && isSameName(dose.medicineName, medicineName),
  );

  return (
    <>
      <DoseTextField
        control={control}
        name="medicineName"
        label={t('medicine.name')}
        isRequired
        doses={otherDoses}
        chipsLabel={t('medicine.recentNames')}
      />
      <LastDoseBanner
        medicineName={medicineName}
        lastMatchingDose={matchingDoses[0]}
        lastDose={otherDoses[0]}
        isEditing={Boolean(event.id)}
        isLoaded={isLoaded}
        isComplete={isComplete}
      />
      <DoseTextField
        control={control}
        name="medicineAmount"
        label={t('care.fields.amountMl')}
        hint={t('medicine.amountHint')}
        doses={matchingDoses}
        chipsLabel={t('medicine.recentAmounts')}
      />
    </>
  );
}
