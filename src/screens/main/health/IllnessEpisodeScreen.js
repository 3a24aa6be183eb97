import { useTranslation } from 'react-i18next';
import Disclaimer from '../../../components/common/Disclaimer';
import EmptyState from '../../../components/common/EmptyState';
import HistoryGapBanner from '../../../components/common/HistoryGapBanner';
import LoadingState from '../../../components/common/LoadingState';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import IllnessRow from '../../../components/health/IllnessRow';
import TemperatureCard from '../../../components/health/TemperatureCard';
import { HEALTH_ICONS } from '../../../constants/health';
import { useIllnessItems } from '../../../hooks/useHealthRecords';
import { useRecord } from '../../../hooks/useRecords';
import { formatDateSpan, joinDetails } from '../../../i18n/formatters';
import { listTemperatures } from '../../../utils/illness';

/** An earlier episode's entries and medicine doses, in the order in which they happened. */
export default function IllnessEpisodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { childId, firstDate, lastDate } = route.params;
  const child = useRecord('children', childId);
  const { items, isLoaded, isComplete } = useIllnessItems(childId, { firstDate, lastDate });

  const header = (
    <ScreenHeader
      hasBackButton
      title={t('health.sections.illness')}
      subtitle={joinDetails([child.name, formatDateSpan(firstDate, lastDate)])}
      action={{
        icon: 'export-variant',
        label: t('health.export.button'),
        onPress: () => navigation.navigate('HealthReport', route.params),
      }}
    />
  );
  const emptyState = <EmptyState {...HEALTH_ICONS.illness} message={t('health.noRecords')} />;
  const list = {
    data: isLoaded ? items : [],
    ListEmptyComponent: isLoaded ? emptyState : <LoadingState />,
    renderItem: ({ item, index }) => <IllnessRow item={item} previousItem={items[index - 1]} />,
  };

  return (
    <Screen header={header} list={list}>
      {!isComplete && <HistoryGapBanner />}
      {listTemperatures(items).length > 0 && (
        <TemperatureCard items={items} firstDate={firstDate} lastDate={lastDate} />
      )}
      <Disclaimer />
    </Screen>
  );
}
