import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LIST_SIZE } from '../../../functions/src/domain/limits';
import { getAllergenName } from '../../i18n/careText';
import { listAllergenGroups } from '../../utils/foodCautions';
import Chip from '../common/Chip';
import ChoiceField from '../forms/ChoiceField';
import ListField, { createListValue, getListItems } from '../forms/ListField';

const MAIN_GROUPS = listAllergenGroups('allergen_mandatory');
const ALL_GROUPS = [...MAIN_GROUPS, ...listAllergenGroups('allergen_recommended')];

export function toAllergenFormValues(allergens) {
  return {
    allergenGroups: allergens.filter((allergen) => ALL_GROUPS.includes(allergen)),
    otherAllergens: createListValue(allergens.filter((allergen) => !ALL_GROUPS.includes(allergen))),
  };
}

export function toAllergens({ allergenGroups, otherAllergens }) {
  return [...new Set([...allergenGroups, ...getListItems(otherAllergens)])];
}

/** Chips for Japan's labelled allergens, and free text for any other. */
export default function AllergenFields({ control }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedGroups = useWatch({ control, name: 'allergenGroups' });
  const visibleGroups = ALL_GROUPS.filter(
    (group) => isExpanded || MAIN_GROUPS.includes(group) || selectedGroups.includes(group),
  );

  return (
    <>
      <ChoiceField
        control={control}
        name="allergenGroups"
        label={t('children.allergens')}
        options={visibleGroups.map((group) => ({ value: group, label: getAllergenName(group) }))}
        tone="danger"
        isMultiple
      >
        {!isExpanded && (
          <Chip
            label={t('children.moreAllergens')}
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChoiceField>
      <ListField
        control={control}
        name="otherAllergens"
        label={t('children.otherAllergens')}
        placeholder={t('children.otherAllergensPlaceholder')}
        maxCount={MAX_LIST_SIZE - ALL_GROUPS.length}
        isFlagged={() => true}
      />
    </>
  );
}
