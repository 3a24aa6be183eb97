import { useTranslation } from 'react-i18next';
import { useRecentRange } from '../../hooks/useCareEvents';
import { useRecordRange } from '../../hooks/useRecords';
import { listDistinctTexts } from '../../utils/careTextHistory';
import SuggestionChips from './SuggestionChips';

const MAX_CHIP_COUNT = 6;

export default function RecentFoodChips({ childId, excludedFoods, onSelect }) {
  const { t } = useTranslation();
  const { records: meals } = useRecordRange(
    'careEvents',
    useRecentRange(),
    (event) => event.type === 'food' && event.childId === childId,
  );
  const foods = listDistinctTexts(
    meals.flatMap((meal) => meal.foods),
    { maxCount: MAX_CHIP_COUNT, excludedTexts: excludedFoods },
  );

  return (
    <SuggestionChips label={t('foods.recent')} texts={foods} icon="plus" onSelect={onSelect} />
  );
}
