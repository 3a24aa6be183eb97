import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChoreGrid from '../../../components/chores/ChoreGrid';
import ChoreLogRow from '../../../components/chores/ChoreLogRow';
import EmptyState from '../../../components/common/EmptyState';
import PagedListFooter from '../../../components/common/PagedListFooter';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import SectionHeader from '../../../components/common/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { useToday } from '../../../hooks/useClock';
import { useMembers } from '../../../hooks/useFamily';
import { useIsTabVisible } from '../../../hooks/useIsTabVisible';
import { usePagedRecords } from '../../../hooks/usePagedRecords';
import { formatRelativeDate } from '../../../i18n/formatters';
import { toDateString } from '../../../utils/dates';

function ChoresContent({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { partner } = useMembers();
  const page = usePagedRecords('choreLogs');
  // A log from a clock that is ahead stays under Today.
  const dates = page.records.map(({ at }) => [toDateString(at), today].sort()[0]);

  const renderLog = ({ item, index }) => (
    <View style={styles.item}>
      {dates[index] !== (dates[index - 1] ?? today) && (
        <SectionHeader title={formatRelativeDate(dates[index], today)} />
      )}
      <ChoreLogRow log={item} />
    </View>
  );

  const header = (
    <ScreenHeader
      title={t('chores.title')}
      subtitle={t('chores.subtitle')}
      action={{
        icon: 'plus',
        label: t('chores.new'),
        'aria-label': t('chores.newType'),
        onPress: () => navigation.navigate('ChoreType'),
      }}
    />
  );
  const list = {
    data: page.records,
    renderItem: renderLog,
    ListFooterComponent: <PagedListFooter page={page} />,
  };

  return (
    <Screen header={header} list={list}>
      <ChoreGrid />
      <SectionHeader
        title={t('common.today')}
        action={{ label: t('chores.editTypes'), onPress: () => navigation.navigate('ChoreTypes') }}
      />
      {dates[0] !== today && (
        <EmptyState
          icon="basket-outline"
          title={t('chores.emptyTitle')}
          message={
            partner
              ? t('chores.emptyShared', { name: partner.displayName })
              : t('chores.emptyAlone')
          }
        />
      )}
    </Screen>
  );
}

export default function ChoresScreen({ navigation }) {
  return useIsTabVisible() && <ChoresContent navigation={navigation} />;
}

const styles = StyleSheet.create({
  item: { gap: SPACING.sm },
});
