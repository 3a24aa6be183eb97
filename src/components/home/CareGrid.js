import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPES } from '../../constants/careTypes';
import { SPACING } from '../../constants/theme';
import { useCareGrid } from '../../hooks/useCareGrid';
import { useStartCareEvent } from '../../hooks/useStartCareEvent';
import ForgottenTimerBanner from '../nursing/ForgottenTimerBanner';
import CareTile from './CareTile';
import NursingTile from './NursingTile';
import SleepTile from './SleepTile';
import SmallTile from './SmallTile';

export default function CareGrid({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startCareEvent = useStartCareEvent();
  const { largeTypes, smallTypes } = useCareGrid(child);
  const isAloneInRow = (index) => index === largeTypes.length - 1 && index % 2 === 0;

  function renderLargeTile(type, index) {
    switch (type) {
      case 'sleep':
        return <SleepTile key={type} childId={child.id} />;
      case 'breast':
        return <NursingTile key={type} childId={child.id} />;
      default:
        return <CareTile key={type} childId={child.id} type={type} isWide={isAloneInRow(index)} />;
    }
  }

  return (
    <>
      <View style={styles.grid}>
        {largeTypes.map(renderLargeTile)}
        {!largeTypes.includes('breast') && <NursingTile childId={child.id} isHiddenWhenIdle />}
      </View>
      <View style={styles.grid}>
        {smallTypes.map((type) => (
          <SmallTile
            key={type}
            icon={CARE_TYPES[type].icon}
            tone={CARE_TYPES[type].tone}
            label={t(`care.types.${type}`)}
            aria-label={t(`care.log.${type}`)}
            onPress={() => startCareEvent({ childId: child.id, type })}
          />
        ))}
        <SmallTile
          icon="dots-horizontal"
          label={t('home.more')}
          aria-label={t('home.moreTitle')}
          onPress={() => navigation.navigate('MoreCare', { childId: child.id })}
        />
      </View>
      <ForgottenTimerBanner childId={child.id} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
