import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Gradient from '../common/Gradient';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

export default function MemoryBookCard({ childId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={t('memoryBook.title')}
      onPress={() => navigation.navigate('MemoryBook', { childId })}
    >
      <Gradient style={styles.card}>
        <Icon name="book-heart-outline" size={32} color="onGradient" />
        <View style={styles.texts}>
          <AppText size="title" weight="bold" color="onGradient">
            {t('memoryBook.title')}
          </AppText>
          <AppText size="small" color="onGradient">
            {t('memoryBook.detail')}
          </AppText>
        </View>
        <Icon name="chevron-right" color="onGradient" />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  texts: { flex: 1 },
});
