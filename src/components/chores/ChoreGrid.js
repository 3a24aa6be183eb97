import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useChoreTypes } from '../../hooks/useChoreTypes';
import { useTheme } from '../../hooks/useTheme';
import { getChoreAppearance } from '../../i18n/balanceText';
import { formatDuration } from '../../i18n/formatters';
import AppText from '../common/AppText';
import EmptyState from '../common/EmptyState';
import IconCircle from '../common/IconCircle';
import Touchable from '../common/Touchable';

const LARGE_TEXT_SCALE = 1.15;
const NARROW_WIDTH = 350;

function ChoreTile({ choreType, titleSize }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { title, icon, tone } = getChoreAppearance(choreType);
  const duration = formatDuration(choreType.defaultMin);
  const params = { choreTypeId: choreType.id };

  return (
    <Touchable
      aria-label={t('chores.logType', { name: title, duration })}
      onPress={() => navigation.navigate('ChoreLog', params)}
      onLongPress={() => navigation.navigate('ChoreType', params)}
      style={[styles.tile, { backgroundColor: colors.card }]}
    >
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText size={titleSize} weight="semibold" isCentered numberOfLines={3}>
          {title}
        </AppText>
        <AppText size="caption" color="textMuted" isCentered>
          {duration}
        </AppText>
      </View>
    </Touchable>
  );
}

export default function ChoreGrid() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const choreTypes = useChoreTypes().filter(({ archived }) => !archived);
  const columnCount = fontScale > LARGE_TEXT_SCALE ? 2 : 3;
  const titleSize = width < NARROW_WIDTH ? 'caption' : 'small';

  if (choreTypes.length === 0) {
    return <EmptyState icon="playlist-plus" message={t('chores.noTypes')} />;
  }

  return (
    <View style={styles.grid}>
      {choreTypes.map((choreType) => (
        <View key={choreType.id} style={[styles.cell, { width: `${99.9 / columnCount}%` }]}>
          <ChoreTile choreType={choreType} titleSize={titleSize} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADII.card,
  },
  texts: { alignSelf: 'stretch' },
});
