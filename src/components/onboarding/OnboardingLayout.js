import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_STYLE, RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import BrandMark from '../common/BrandMark';
import Gradient from '../common/Gradient';
import IconButton from '../common/IconButton';
import FormScrollView from '../forms/FormScrollView';

const CARD_OVERLAP = 40;

/** A gradient header with `hero`, overlapped by a card of `children`, with `footer` below. */
export default function OnboardingLayout({
  hero = <BrandMark size={64} />,
  title,
  titleSize = 'large',
  subtitle,
  hasBackButton = false,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const cardColors = { backgroundColor: colors.surface, boxShadow: `0 8px 24px ${colors.shadow}` };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <FormScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        <Gradient style={[styles.header, { paddingTop: insets.top + SPACING.xxxl }]}>
          {hasBackButton && (
            <IconButton
              icon="arrow-left"
              color="onGradient"
              label={t('common.back')}
              onPress={navigation.goBack}
              style={[styles.backButton, { top: insets.top + SPACING.sm }]}
            />
          )}
          {hero}
          <AppText role="heading" size={titleSize} weight="bold" color="onGradient" isCentered>
            {title}
          </AppText>
          <AppText size="title" color="onGradient" isCentered>
            {subtitle}
          </AppText>
        </Gradient>
        <View style={styles.body}>
          <View style={[styles.card, cardColors]}>{children}</View>
          {footer}
        </View>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: CARD_OVERLAP + SPACING.xxl,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  backButton: { position: 'absolute', left: SPACING.sm },
  body: { ...CONTENT_STYLE, gap: SPACING.lg, marginTop: -CARD_OVERLAP },
  card: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.tile,
  },
});
