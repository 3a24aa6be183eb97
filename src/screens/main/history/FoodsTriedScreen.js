import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import EmptyState from '../../../components/common/EmptyState';
import HistoryGapBanner from '../../../components/common/HistoryGapBanner';
import Icon from '../../../components/common/Icon';
import LoadingState from '../../../components/common/LoadingState';
import Screen from '../../../components/common/Screen';
import Input from '../../../components/forms/Input';
import ChildScreenHeader from '../../../components/children/ChildScreenHeader';
import NoChildScreen from '../../../components/children/NoChildScreen';
import TriedFoodRow from '../../../components/history/TriedFoodRow';
import { CARE_TYPES } from '../../../constants/careTypes';
import { useCareHistory } from '../../../hooks/useCareHistory';
import { useSelectedChild } from '../../../hooks/useChildren';
import { listTriedFoods } from '../../../utils/careTextHistory';
import { normalizeFoodText } from '../../../utils/foodCautions';

function FoodList({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { events, isLoaded, isComplete } = useCareHistory(child.id, 'food');
  // Until every month has been read, a first date could be too late.
  const foods = useMemo(() => (isLoaded ? listTriedFoods(events) : []), [events, isLoaded]);
  const normalizedQuery = normalizeFoodText(query);

  function renderEmptyState() {
    if (!isLoaded) {
      return <LoadingState />;
    }
    if (foods.length > 0) {
      return <EmptyState icon="magnify" message={t('foods.noMatch', { query: query.trim() })} />;
    }
    if (!isComplete) {
      return null;
    }
    const logMeal = () => navigation.navigate('NewCareEvent', { childId: child.id, type: 'food' });
    return (
      <EmptyState
        icon={CARE_TYPES.food.icon}
        tone={CARE_TYPES.food.tone}
        title={t('foods.emptyTitle')}
        message={t('foods.emptyMessage')}
        action={{ label: t('foods.logMeal'), icon: 'plus', onPress: logMeal }}
      />
    );
  }

  const list = {
    data: foods.filter(({ id }) => id.includes(normalizedQuery)),
    renderItem: ({ item }) => <TriedFoodRow food={item} child={child} />,
    ListEmptyComponent: renderEmptyState(),
    keyboardDismissMode: 'on-drag',
  };

  return (
    <Screen header={<ChildScreenHeader title={t('foods.title')} child={child} />} list={list}>
      {!isComplete && <HistoryGapBanner />}
      {foods.length > 0 && (
        <>
          <Input
            label={t('foods.search')}
            placeholder={t('foods.search')}
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
            returnKeyType="search"
            trailing={<Icon name="magnify" />}
          />
          <AppText size="small" color="textMuted">
            {t('foods.count', { count: foods.length })}
          </AppText>
        </>
      )}
    </Screen>
  );
}

export default function FoodsTriedScreen() {
  const { t } = useTranslation();
  const child = useSelectedChild();
  return child ? (
    <FoodList key={child.id} child={child} />
  ) : (
    <NoChildScreen title={t('foods.title')} />
  );
}
