import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { TEAM_POWER_MAXIMUMS } from '../../utils/teamPower';
import AppText from '../common/AppText';
import Gradient from '../common/Gradient';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const RING_SIZE = 88;
const RING_WIDTH = 8;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function IndexRing({ index }) {
  const { colors } = useTheme();
  const circle = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH };

  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} fill="none" style={styles.arc}>
        <Circle {...circle} stroke={colors.gradientOverlay} />
        {index > 0 && (
          <Circle
            {...circle}
            stroke={colors.onGradient}
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * index) / 100, RING_LENGTH]}
          />
        )}
      </Svg>
      <AppText size="large" weight="bold" color="onGradient" maxFontSizeMultiplier={1.2} isTabular>
        {index}
      </AppText>
    </View>
  );
}

/** Shows the index with its three parts, and opens their explanation. */
export default function TeamPowerCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { teamPower, totalMinutes, thankYouCount, dayCount } = summary;
  const parts = Object.entries(TEAM_POWER_MAXIMUMS).map(([key, maximum]) => ({
    name: t(`balance.power.parts.${key}`),
    score: teamPower.parts[key],
    maximum,
  }));
  const label = [
    t('balance.power.scoreLabel', {
      name: t('balance.power.title'),
      score: teamPower.index,
      maximum: 100,
    }),
    ...parts.map((part) => t('balance.power.scoreLabel', part)),
  ].join(', ');

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('balance.power.explain')}
      onPress={() =>
        navigation.navigate('TeamPower', { teamPower, totalMinutes, thankYouCount, dayCount })
      }
    >
      <Gradient style={styles.card}>
        <IndexRing index={teamPower.index} />
        <View style={styles.parts}>
          <View style={styles.row}>
            <AppText size="title" weight="bold" color="onGradient" style={styles.name}>
              {t('balance.power.title')}
            </AppText>
            <Icon name="information-outline" color="onGradient" />
          </View>
          {parts.map(({ name, score, maximum }) => (
            <View key={name} style={styles.row}>
              <AppText size="small" color="onGradient" style={styles.name}>
                {name}
              </AppText>
              <AppText size="small" color="onGradient" isTabular>
                {`${score} / ${maximum}`}
              </AppText>
            </View>
          ))}
        </View>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  parts: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
