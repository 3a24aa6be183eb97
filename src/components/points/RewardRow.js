import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useRedeemReward } from '../../hooks/useRedeemReward';
import { useTheme } from '../../hooks/useTheme';
import { formatPoints } from '../../i18n/balanceText';
import { joinDetails } from '../../i18n/formatters';
import Button from '../common/Button';
import ListRow from '../common/ListRow';

/** Shows how near the signed-in parent's `points` are to a reward's cost. */
export default function RewardRow({ reward, points }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { redeemReward, isRedeeming } = useRedeemReward(reward, points);
  const { id, title, cost, syncStatus } = reward;
  const isAffordable = points >= cost;
  const percent = Math.floor(100 * Math.min(1, Math.max(0, points / cost)));

  const redeemButton = (
    <Button
      variant={isAffordable ? 'pill' : 'quietPill'}
      label={t('rewards.redeem')}
      aria-label={t('rewards.redeemNamed', { title })}
      isLoading={isRedeeming}
      // The server knows neither an unsent reward nor an unsent cost.
      disabled={Boolean(syncStatus)}
      onPress={redeemReward}
    />
  );

  return (
    <ListRow
      testID="reward-row"
      title={title}
      detail={joinDetails([
        formatPoints(cost),
        !isAffordable && t('rewards.remaining', { points: formatPoints(cost - points) }),
      ])}
      syncStatus={syncStatus}
      accessory={redeemButton}
      onPress={() => navigation.navigate('Reward', { rewardId: id })}
    >
      <View
        role="progressbar"
        aria-label={t('rewards.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.border }]}
      >
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginVertical: SPACING.xs, borderRadius: RADII.pill },
  fill: { height: 6, borderRadius: RADII.pill },
});
