import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import IconButton from '../../../components/common/IconButton';
import ListRow from '../../../components/common/ListRow';
import Sheet from '../../../components/common/Sheet';
import { CARE_TYPES } from '../../../constants/careTypes';
import { useCareGrid } from '../../../hooks/useCareGrid';
import { useRecord } from '../../../hooks/useRecords';
import { useStartCareEvent } from '../../../hooks/useStartCareEvent';
import { togglePinnedCareType } from '../../../services/carePinService';

function PinButton({ type, isPinned }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isPinned ? 'pin' : 'pin-outline'}
      color={isPinned ? 'primary' : 'textMuted'}
      label={t(isPinned ? 'pins.unpin' : 'pins.pin', { type: t(`care.types.${type}`) })}
      onPress={() => togglePinnedCareType(type)}
    />
  );
}

export default function MoreCareSheet({ navigation, route }) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const child = useRecord('children', childId);
  const { smallTypes, moreTypes } = useCareGrid(child);
  const startCareEvent = useStartCareEvent();

  function handleSelect(type) {
    navigation.goBack();
    startCareEvent({ childId, type });
  }

  return (
    <Sheet title={t('home.moreTitle')} subtitle={child.name}>
      {moreTypes.map((type) => (
        <ListRow
          key={type}
          icon={CARE_TYPES[type].icon}
          tone={CARE_TYPES[type].tone}
          title={t(`care.types.${type}`)}
          aria-label={t(`care.log.${type}`)}
          onPress={() => handleSelect(type)}
          accessory={
            <View style={styles.buttons}>
              {type === 'breast' && (
                <IconButton
                  icon="timer-outline"
                  label={t('nursing.title')}
                  onPress={() => navigation.replace('NursingTimer', { childId })}
                />
              )}
              <PinButton type={type} isPinned={smallTypes.includes(type)} />
            </View>
          }
        />
      ))}
      <AppText size="small" color="textMuted" isCentered>
        {t('pins.hint')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
