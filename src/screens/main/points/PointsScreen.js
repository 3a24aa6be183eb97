import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { POINTS_BY_REASON } from '../../../../functions/src/domain/points';
import AppText from '../../../components/common/AppText';
import EmptyState from '../../../components/common/EmptyState';
import OfflineBanner from '../../../components/common/OfflineBanner';
import PagedListFooter from '../../../components/common/PagedListFooter';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import SectionHeader from '../../../components/common/SectionHeader';
import PointBalanceCard from '../../../components/points/PointBalanceCard';
import PointEntryRow from '../../../components/points/PointEntryRow';
import RewardList from '../../../components/points/RewardList';
import { SPACING } from '../../../constants/theme';
import { useMembers } from '../../../hooks/useFamily';
import { usePagedRecords } from '../../../hooks/usePagedRecords';

export default function PointsScreen() {
  const { t } = useTranslation();
  const { members } = useMembers();
  const page = usePagedRecords('pointEntries');

  const emptyState = <EmptyState icon="star-outline" message={t('points.emptyLedger')} />;
  const list = {
    data: page.records,
    renderItem: ({ item }) => <PointEntryRow entry={item} />,
    ListFooterComponent: <PagedListFooter page={page} emptyState={emptyState} />,
  };

  return (
    <Screen header={<ScreenHeader hasBackButton title={t('points.title')} />} list={list}>
      <OfflineBanner message={t('points.offline')} />
      <View style={styles.balances}>
        {members.map((member) => (
          <PointBalanceCard key={member.id} member={member} />
        ))}
      </View>
      <AppText size="small" color="textMuted">
        {t('points.rules', {
          recordPoints: POINTS_BY_REASON.record,
          bonusPoints: POINTS_BY_REASON.night_bonus,
        })}
      </AppText>
      <RewardList />
      <SectionHeader title={t('points.ledger')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  balances: { flexDirection: 'row', gap: SPACING.sm },
});
