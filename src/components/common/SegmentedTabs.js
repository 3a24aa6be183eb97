import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `options` are `{ value, label }`. */
export default function SegmentedTabs({ options, value, onChange }) {
  const { colors } = useTheme();

  return (
    <View role="tablist" style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const colorStyle = isSelected
          ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
          : { backgroundColor: colors.card, borderColor: colors.card };
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            isRepeatable
            onPress={() => onChange(option.value)}
            style={[styles.tab, colorStyle]}
          >
            <AppText
              weight="semibold"
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.5}
              numberOfLines={1}
              adjustsFontSizeToFit
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tab: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1.5,
  },
});
