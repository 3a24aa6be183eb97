import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RANGES } from '../../../functions/src/domain/limits';
import { BREAST_SIDES } from '../../constants/careTypes';
import { SPACING } from '../../constants/theme';
import { useCanTimeFeed, useNursingTimer } from '../../hooks/useNursingTimer';
import Button from '../common/Button';
import ChoiceField from '../forms/ChoiceField';
import NumberField from '../forms/NumberField';

function SideFields({ control }) {
  const { t } = useTranslation();
  const [leftMin, rightMin] = useWatch({ control, name: ['leftMin', 'rightMin'] });

  return (
    <>
      <ChoiceField
        control={control}
        name="side"
        label={t(leftMin && rightMin ? 'nursing.lastSide' : 'care.fields.side')}
        options={BREAST_SIDES.map((value) => ({ value, label: t(`care.sides.${value}`) }))}
      />
      <View style={styles.row}>
        {['leftMin', 'rightMin'].map((name) => (
          <NumberField
            key={name}
            control={control}
            name={name}
            label={t(`nursing.${name}`)}
            unit={t('format.minuteUnit')}
            range={RANGES.nursingMin}
            style={styles.minutes}
          />
        ))}
      </View>
    </>
  );
}

/** The side and minutes of a feed. They are hidden while a timer writes them. */
export default function NursingFields({ control, event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { feed, isActive } = useNursingTimer(event.childId);
  const canTime = useCanTimeFeed(event);
  const isTimed = isActive && feed.id === event.id;

  return (
    <>
      {(isTimed || canTime) && (
        <Button
          variant="secondary"
          icon="timer-outline"
          label={t(isTimed ? 'nursing.openTimer' : 'nursing.timeFeed')}
          onPress={() =>
            navigation.replace('NursingTimer', { childId: event.childId, eventId: event.id })
          }
        />
      )}
      {!isTimed && <SideFields control={control} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  minutes: { flex: 1 },
});
