import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconButton from './IconButton';

/** `subtitle` is a string or an element. `action` holds the props of a pill Button. */
export default function ScreenHeader({ title, subtitle, action, hasBackButton = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon="arrow-left"
          color="text"
          label={t('common.back')}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.texts}>
        <AppText role="heading" size={hasBackButton ? 'heading' : 'large'} weight="bold">
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText size="small" color="textMuted">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {action && <Button variant="pill" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
  texts: { flex: 1 },
  action: { maxWidth: '45%' },
});
