import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUid } from '../../hooks/useFamily';
import { usePointBalance } from '../../hooks/usePoints';
import { useRecords } from '../../hooks/useRecords';
import { REWARD_STYLE } from '../../i18n/balanceText';
import EmptyState from '../common/EmptyState';
import SectionHeader from '../common/SectionHeader';
import RewardRow from './RewardRow';

export default function RewardList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { points } = usePointBalance(useUid());
  const rewards = [...useRecords('rewards')].sort(
    (a, b) => a.cost - b.cost || (a.id < b.id ? -1 : 1),
  );
  const addAction = { label: t('rewards.add'), onPress: () => navigation.navigate('Reward') };

  if (rewards.length === 0) {
    return (
      <EmptyState
        {...REWARD_STYLE}
        title={t('rewards.emptyTitle')}
        message={t('rewards.emptyMessage')}
        action={addAction}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('rewards.title')} action={addAction} />
      {rewards.map((reward) => (
        <RewardRow key={reward.id} reward={reward} points={points} />
      ))}
    </>
  );
}
