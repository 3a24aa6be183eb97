import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPES } from '../../constants/careTypes';
import { SPACING } from '../../constants/theme';
import { useCareGrid } from '../../hooks/useCareGrid';
import { useLogCareEvent } from '../../hooks/useLogCareEvent';
import CareTile from './CareTile';
import SleepTile from './SleepTile';
import SmallTile from './SmallTile';

export default function CareGrid({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logCareEvent = useLogCareEvent();
  const { largeTypes, smallTypes } = useCareGrid(child);
  const isAloneInRow = (index) => index === largeTypes.length - 1 && index % 2 === 0;

  return (
    <>
      <View style={styles.grid}>
        {largeTypes.map((type, index) =>
          type === 'sleep' ? (
            <SleepTile key={type} childId={child.id} />
          ) : (
            <CareTile key={type} childId={child.id} type={type} isWide={isAloneInRow(index)} />
          ),
        )}
      </View>
      <View style={styles.grid}>
        {smallTypes.map((type) => (
          <SmallTile
            key={type}
            icon={CARE_TYPES[type].icon}
            tone={CARE_TYPES[type].tone}
            label={t(`care.types.${type}`)}
            aria-label={t(`care.log.${type}`)}
            onPress={() => logCareEvent({ childId: child.id, type })}
          />
        ))}
        <SmallTile
          icon="dots-horizontal"
          label={t('home.more')}
          aria-label={t('home.moreTitle')}
          onPress={() => navigation.navigate('MoreCare', { childId: child.id })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
