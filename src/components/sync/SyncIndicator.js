import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

export default function SyncIndicator({ style }) {
  const navigation = useNavigation();
  const { icon, tone, label } = useSyncSummary();

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('SyncStatus')}
      style={[styles.indicator, style]}
    >
      <Icon name={icon} size={16} color={tone} />
      <AppText size="small" color={tone === 'danger' ? tone : 'textMuted'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
  label: { flexShrink: 1 },
});
