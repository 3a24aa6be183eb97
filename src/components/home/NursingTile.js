import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPES } from '../../constants/careTypes';
import { SPACING } from '../../constants/theme';
import { useNursingTimer } from '../../hooks/useNursingTimer';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import NursingStopwatch from '../nursing/NursingStopwatch';
import CareTile from './CareTile';
import { TILE_STYLE } from './Tile';

function TimerTile({ timer, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const detail = t(timer.isRunning ? `nursing.running.${timer.side}` : 'nursing.paused');

  return (
    <Touchable
      aria-label={`${t('nursing.title')}, ${detail}`}
      onPress={onPress}
      style={[
        TILE_STYLE,
        styles.outline,
        { backgroundColor: colors.breastTint, borderColor: colors.breast },
      ]}
    >
      <View style={styles.topRow}>
        <Icon name={CARE_TYPES.breast.icon} size={26} color="breast" />
        <Icon name={timer.isRunning ? 'timer' : 'timer-pause'} size={24} color="breast" />
      </View>
      <View>
        <NursingStopwatch role="timer" timer={timer} color="breast" />
        <AppText size="small" color="textMuted">
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Logs a feed in one tap and offers the timer, or shows the child's running or paused timer. */
export default function NursingTile({ childId, isHiddenWhenIdle = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timer, isActive } = useNursingTimer(childId);
  const openTimer = () => navigation.navigate('NursingTimer', { childId });

  if (isActive) {
    return <TimerTile timer={timer} onPress={openTimer} />;
  }
  if (isHiddenWhenIdle) {
    return null;
  }

  // The timer button is a sibling of the tile, because a screen reader skips a nested button.
  return (
    <View style={styles.container}>
      <CareTile childId={childId} type="breast" />
      <IconButton
        icon="timer-outline"
        color="breast"
        label={t('nursing.title')}
        onPress={openTimer}
        style={styles.timerButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexBasis: TILE_STYLE.flexBasis, flexDirection: 'row' },
  timerButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  outline: { borderWidth: 2, padding: TILE_STYLE.padding - 2 },
  topRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
