import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { usePendingPoints, usePointBalance } from '../../hooks/usePoints';
import { formatPointDelta, formatPoints } from '../../i18n/balanceText';
import { formatRelativeDate } from '../../i18n/formatters';
import { toDateString } from '../../utils/dates';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';

export default function PointBalanceCard({ member }) {
  const { t } = useTranslation();
  const today = useToday();
  const { points, lastRedemption } = usePointBalance(member.id);
  const pendingPoints = usePendingPoints(member.id);

  return (
    <Card testID="point-balance" accessible style={styles.card}>
      <View style={styles.parent}>
        <Avatar uid={member.id} />
        <AppText weight="semibold" numberOfLines={1} style={styles.name}>
          {member.displayName}
        </AppText>
      </View>
      <AppText size="heading" weight="bold" color={points < 0 ? 'danger' : 'text'} isTabular>
        {formatPoints(points)}
      </AppText>
      {pendingPoints > 0 && (
        <AppText size="small" color="warning">
          {t('points.pending', { points: formatPointDelta(pendingPoints) })}
        </AppText>
      )}
      {lastRedemption && (
        <AppText size="small" color="textMuted">
          {t('points.lastRedemption', {
            title: lastRedemption.title,
            date: formatRelativeDate(toDateString(lastRedemption.at), today),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.xs, padding: SPACING.md },
  parent: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
