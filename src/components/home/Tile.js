import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPES } from '../../constants/careTypes';
import { RADII, SPACING } from '../../constants/theme';
import { useTextLayout } from '../../hooks/useTextLayout';
import { useTheme } from '../../hooks/useTheme';
import { joinDetails } from '../../i18n/formatters';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

export const TILE_STYLE = {
  flexGrow: 1,
  flexBasis: '45%',
  minHeight: 98,
  gap: SPACING.xs,
  padding: SPACING.md,
  borderRadius: RADII.tile,
  overflow: 'hidden',
};

/** A large log button. `isWide` lays it out as one row across the grid. */
export default function Tile({ type, details, isWide = false, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = CARE_TYPES[type];
  const { isLargeText, isNarrow } = useTextLayout();
  // Japanese wraps inside words, so a narrow tile gives each detail its own line.
  const isStacked = isNarrow && !isWide;

  return (
    <Touchable
      aria-label={`${t(`care.log.${type}`)}, ${joinDetails(details)}`}
      onPress={onPress}
      style={[TILE_STYLE, isWide && styles.wide, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={30} color={tone} />
      <View style={isWide && styles.wideTexts}>
        <AppText size="title" weight="bold">
          {t(`care.types.${type}`)}
        </AppText>
        <AppText
          size="small"
          color="textMuted"
          numberOfLines={isLargeText ? 4 : 2}
          style={isStacked && styles.stackedDetails}
        >
          {isStacked ? details.filter(Boolean).join('\n') : joinDetails(details)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  wide: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // Two lines are reserved, so that a tap does not move the tiles below.
  stackedDetails: { minHeight: 36 },
  wideTexts: { flex: 1 },
});
