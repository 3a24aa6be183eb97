import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { formatAge, joinDetails } from '../../i18n/formatters';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** A screen's subtitle that names the selected child and opens the child picker. */
export default function ChildSwitcher({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();

  return (
    <Touchable
      aria-label={t('children.switch', { name: child.name })}
      onPress={() => navigation.navigate('ChildPicker')}
      style={styles.button}
    >
      <AppText size="small" color="textMuted" style={styles.text}>
        {joinDetails([child.name, formatAge(child.birthDate, today)])}
      </AppText>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The padding enlarges the touch area, and the negative margin keeps the header's height.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    paddingVertical: SPACING.md + 1,
    marginVertical: -(SPACING.md + 1),
  },
  text: { flexShrink: 1 },
});
