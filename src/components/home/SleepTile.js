import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPES } from '../../constants/careTypes';
import { RADII, SPACING } from '../../constants/theme';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { useLastWakeAt, useRunningSleeps } from '../../hooks/useCareEvents';
import { useClock, useElapsed } from '../../hooks/useClock';
import { useDoublePressGuard } from '../../hooks/useDoublePressGuard';
import { useLogCareEvent } from '../../hooks/useLogCareEvent';
import { useTheme } from '../../hooks/useTheme';
import { formatDuration, formatElapsed, formatStopwatch } from '../../i18n/formatters';
import { stopSleep } from '../../services/careEventService';
import { playLogFeedback } from '../../services/hapticsService';
import { isOverlongSleep } from '../../utils/sleepHistory';
import AppText from '../common/AppText';
import Gradient from '../common/Gradient';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import Tile, { TILE_STYLE } from './Tile';

function Stopwatch({ startAt }) {
  const elapsedSeconds = useElapsed(startAt, SECOND_MS);
  return (
    <AppText role="timer" size="heading" weight="bold" color="onGradient" isTabular>
      {formatStopwatch(elapsedSeconds)}
    </AppText>
  );
}

function AsleepTile({ startAt, isOverlong, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable aria-label={t('home.stopSleep')} onPress={onPress} style={TILE_STYLE}>
      <Gradient style={StyleSheet.absoluteFill} />
      <View style={styles.topRow}>
        <Icon name={CARE_TYPES.sleep.icon} size={26} color="onGradient" />
        <View style={[styles.stopBadge, { backgroundColor: colors.gradientOverlay }]}>
          <Icon name="stop" size={14} color="onGradient" />
          <AppText size="small" weight="bold" color="onGradient">
            {t('home.wokeUp')}
          </AppText>
        </View>
      </View>
      <View>
        <Stopwatch startAt={startAt} />
        <AppText size="small" color="onGradient">
          {t(isOverlong ? 'sleepEnd.tileDetail' : 'care.asleep')}
        </AppText>
      </View>
    </Touchable>
  );
}

function AwakeTile({ childId, onPress }) {
  const { t } = useTranslation();
  const lastWakeAt = useLastWakeAt(childId);
  const awakeMinutes = useElapsed(lastWakeAt, MINUTE_MS);

  function getDetail() {
    if (lastWakeAt === undefined) {
      return t('home.tapToStart');
    }
    // After a day the gap means that sleeps were not logged, not that the child stayed awake.
    return awakeMinutes * MINUTE_MS >= DAY_MS
      ? formatElapsed(awakeMinutes)
      : t('home.awakeFor', { duration: formatDuration(awakeMinutes) });
  }

  return <Tile type="sleep" details={[getDetail()]} onPress={onPress} />;
}

/**
 * Starts a sleep, or ends every running sleep of the child and asks how settling went. An overlong
 * sleep did not end at the time of the press, so the tile asks for its end time instead.
 */
export default function SleepTile({ childId }) {
  const navigation = useNavigation();
  const logCareEvent = useLogCareEvent();
  const runningSleeps = useRunningSleeps(childId);
  const firstSleep = runningSleeps.at(-1);
  const isOverlong = useClock((now) => Boolean(firstSleep) && isOverlongSleep(firstSleep, now));

  function stopRunningSleeps() {
    if (isOverlong) {
      navigation.navigate('SleepEnd', { eventId: firstSleep.id });
      return;
    }
    const endAt = Date.now();
    runningSleeps.forEach((sleep) => stopSleep(sleep, { endAt }));
    playLogFeedback();
    navigation.navigate('Settling', { eventId: firstSleep.id });
  }

  // One guard covers both tiles, so a double tap cannot start a sleep and then stop it.
  const handlePress = useDoublePressGuard(() =>
    firstSleep ? stopRunningSleeps() : logCareEvent({ childId, type: 'sleep' }),
  );

  return firstSleep ? (
    <AsleepTile startAt={firstSleep.startAt} isOverlong={isOverlong} onPress={handlePress} />
  ) : (
    <AwakeTile childId={childId} onPress={handlePress} />
  );
}

const styles = StyleSheet.create({
  topRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  stopBadge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs / 2,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
