import { CARE_TYPES } from '../../constants/careTypes';
import CareTypePickerSheet from '../../screens/main/history/CareTypePickerSheet';
import FoodsTriedScreen from '../../screens/main/history/FoodsTriedScreen';
import HistoryScreen from '../../screens/main/history/HistoryScreen';
import PatternsScreen from '../../screens/main/history/PatternsScreen';

export default {
  screens: { History: HistoryScreen, Patterns: PatternsScreen, FoodsTried: FoodsTriedScreen },
  sheets: { CareTypePicker: CareTypePickerSheet },
  moreLinks: [
    {
      routeName: 'History',
      titleKey: 'history.title',
      detailKey: 'history.linkDetail',
      icon: 'calendar-month-outline',
      tone: 'primary',
    },
    {
      routeName: 'Patterns',
      titleKey: 'patterns.title',
      detailKey: 'patterns.linkDetail',
      icon: 'chart-timeline',
      tone: 'diaper',
    },
    {
      routeName: 'FoodsTried',
      titleKey: 'foods.title',
      detailKey: 'foods.linkDetail',
      icon: CARE_TYPES.food.icon,
      tone: CARE_TYPES.food.tone,
    },
  ],
};
