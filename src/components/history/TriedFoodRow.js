import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CARE_TYPES } from '../../constants/careTypes';
import { formatAge, formatDate, joinDetails } from '../../i18n/formatters';
import { toDateString } from '../../utils/dates';
import { findFoodCautions } from '../../utils/foodCautions';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';

/** A result of `listTriedFoods`. It opens History on the food's first date. */
function TriedFoodRow({ food, child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = toDateString(food.firstAt);
  const isAllergen = findFoodCautions({ foods: [food.name], allergens: child.allergens }).some(
    (caution) => caution.isChildAllergen,
  );

  return (
    <ListRow
      testID="tried-food-row"
      icon={isAllergen ? 'alert' : CARE_TYPES.food.icon}
      tone={isAllergen ? 'danger' : CARE_TYPES.food.tone}
      title={food.name}
      detail={joinDetails([formatDate(date), formatAge(child.birthDate, date)])}
      value={t('foods.mealCount', { count: food.mealCount })}
      onPress={() => navigation.navigate('History', { date })}
    >
      {isAllergen && (
        <AppText size="small" color="danger">
          {t('foods.allergen', { name: child.name })}
        </AppText>
      )}
    </ListRow>
  );
}

export default memo(TriedFoodRow);
