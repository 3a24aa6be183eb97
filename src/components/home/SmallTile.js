import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** A small button of Home's grid. Without a `tone` it is gray. */
export default function SmallTile({ icon, tone, label, ...touchableProps }) {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[`${tone}Tint`] : colors.card;

  return (
    <Touchable style={[styles.tile, { backgroundColor }]} {...touchableProps}>
      <Icon name={icon} size={22} color={tone} />
      <AppText weight="semibold" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
