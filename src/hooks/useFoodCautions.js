import { getAge, toDateString } from '../utils/dates';
import { findFoodCautions } from '../utils/foodCautions';
import { useRecord } from './useRecords';

/** Returns `{ cautions, childName }` for a meal, using the child's age at its time. */
export function useFoodCautions({ childId, foods, startAt }) {
  const child = useRecord('children', childId);
  if (!child || foods.length === 0) {
    return { cautions: [] };
  }
  const ageMonths = getAge(child.birthDate, toDateString(startAt)).months;
  return {
    cautions: findFoodCautions({ foods, allergens: child.allergens, ageMonths }),
    childName: child.name,
  };
}
