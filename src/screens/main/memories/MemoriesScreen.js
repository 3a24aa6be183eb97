import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ChildSwitcher from '../../../components/children/ChildSwitcher';
import NoChildState from '../../../components/children/NoChildState';
import EmptyState from '../../../components/common/EmptyState';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import SectionHeader from '../../../components/common/SectionHeader';
import FirstSuggestions from '../../../components/memories/FirstSuggestions';
import MemoryBookCard from '../../../components/memories/MemoryBookCard';
import MemoryCard from '../../../components/memories/MemoryCard';
import { useSelectedChild } from '../../../hooks/useChildren';
import { useToday } from '../../../hooks/useClock';
import { useMemories } from '../../../hooks/useMemories';
import { formatAgeInMonth, formatMonth } from '../../../i18n/memoryText';
import { listTimelineRows } from '../../../utils/memories';

/** Each mounted card downloads and decodes its photo, so the list keeps few screens of them. */
const LIST_WINDOW = { initialNumToRender: 8, windowSize: 5 };

export default function MemoriesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const child = useSelectedChild();
  const memories = useMemories(child?.id);
  const rows = useMemo(() => listTimelineRows(memories), [memories]);

  const openForm = (text) => navigation.navigate('MemoryForm', { childId: child.id, text });

  const header = (
    <ScreenHeader
      hasBackButton
      title={t('memories.title')}
      subtitle={child && <ChildSwitcher child={child} />}
      action={child && { label: t('common.add'), icon: 'plus', onPress: () => openForm() }}
    />
  );

  if (!child) {
    return (
      <Screen header={header}>
        <NoChildState />
      </Screen>
    );
  }

  const renderRow = ({ item: { month, memory } }) =>
    memory ? (
      <MemoryCard memory={memory} birthDate={child.birthDate} />
    ) : (
      <SectionHeader
        title={formatMonth(month)}
        detail={formatAgeInMonth(child.birthDate, month, today)}
      />
    );

  const emptyState = (
    <EmptyState
      icon="image-multiple-outline"
      tone="breast"
      title={t('memories.emptyTitle')}
      message={t('memories.emptyMessage', { name: child.name })}
      action={{ label: t('memories.add'), icon: 'plus', onPress: () => openForm() }}
    />
  );

  return (
    <Screen
      header={header}
      list={{ ...LIST_WINDOW, data: rows, renderItem: renderRow, ListEmptyComponent: emptyState }}
    >
      <MemoryBookCard childId={child.id} />
      <FirstSuggestions child={child} onSelect={openForm} />
    </Screen>
  );
}
