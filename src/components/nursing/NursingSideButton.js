import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import NursingStopwatch from './NursingStopwatch';

export default function NursingSideButton({ timer, side, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isRunning = timer.isRunning && timer.side === side;
  const color = isRunning ? 'breast' : 'textMuted';
  const colorStyle = isRunning
    ? { backgroundColor: colors.breastTint, borderColor: colors.breast }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Touchable
      aria-label={t(isRunning ? `nursing.pause.${side}` : `nursing.start.${side}`)}
      onPress={onPress}
      style={[styles.button, colorStyle]}
    >
      <AppText size="title" weight="bold" color={color}>
        {t(`care.sides.${side}`)}
      </AppText>
      <Icon name={isRunning ? 'pause-circle' : 'play-circle'} size={56} color="breast" />
      <NursingStopwatch timer={timer} sides={[side]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.tile,
    borderWidth: 2,
  },
});
