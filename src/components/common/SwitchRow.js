import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';

export default function SwitchRow({ label, detail, value, onChange, style }) {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.texts}>
        <AppText weight="semibold">{label}</AppText>
        {Boolean(detail) && (
          <AppText size="small" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {/* The native Switch ignores aria-label. */}
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
