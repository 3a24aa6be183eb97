import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HEALTH_ICONS } from '../../constants/health';
import { useToday } from '../../hooks/useClock';
import { useChildRecords } from '../../hooks/useHealthRecords';
import { formatAge, formatRelativeDate } from '../../i18n/formatters';
import { describeGrowthEntry } from '../../i18n/healthText';
import { sortGrowthEntries } from '../../utils/growth';
import Button from '../common/Button';
import Disclaimer from '../common/Disclaimer';
import EmptyState from '../common/EmptyState';
import ListRow from '../common/ListRow';
import Screen from '../common/Screen';
import SectionHeader from '../common/SectionHeader';
import GrowthOverview from './GrowthOverview';
import ReminderBanner from './ReminderBanner';

export default function GrowthSection({ child, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const entries = sortGrowthEntries(useChildRecords('growthEntries', child.id));
  const openForm = (entryId) => navigation.navigate('GrowthEntry', { childId: child.id, entryId });
  const addAction = { icon: 'plus', label: t('health.growth.add'), onPress: () => openForm() };

  const renderItem = ({ item }) => (
    <ListRow
      testID="growth-entry-row"
      {...HEALTH_ICONS.growth}
      title={describeGrowthEntry(item)}
      detail={formatAge(child.birthDate, item.date)}
      value={formatRelativeDate(item.date, today)}
      syncStatus={item.syncStatus}
      onPress={() => openForm(item.id)}
    />
  );

  return (
    <Screen header={header} list={{ data: [...entries].reverse(), renderItem }}>
      <ReminderBanner />
      {entries.length === 0 ? (
        <EmptyState
          {...HEALTH_ICONS.growth}
          message={t('health.growth.empty')}
          action={addAction}
        />
      ) : (
        <>
          <GrowthOverview child={child} entries={entries} />
          <Button {...addAction} />
        </>
      )}
      <Disclaimer />
      {entries.length > 0 && <SectionHeader title={t('health.growth.measurements')} />}
    </Screen>
  );
}
