import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, PanResponder, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { hideToast } from '../../services/toastService';
import FormScrollView from '../forms/FormScrollView';
import AppText from './AppText';
import IconButton from './IconButton';
import IconCircle from './IconCircle';

const SWIPE_START_DISTANCE = 10;
const SWIPE_CLOSE_DISTANCE = 48;

function createSwipeHandlers(onSwipeDown) {
  return PanResponder.create({
    onMoveShouldSetPanResponder: (_event, { dy }) => dy > SWIPE_START_DISTANCE,
    onPanResponderRelease: (_event, { dy }) => dy > SWIPE_CLOSE_DISTANCE && onSwipeDown(),
  }).panHandlers;
}

/** The body of a sheet route. `footer` stays above the keyboard while `children` scroll. */
export default function Sheet({ icon, tone, title, subtitle, footer, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const closeSheet = () => navigation.isFocused() && navigation.goBack();
  const [swipeHandlers] = useState(() => createSwipeHandlers(closeSheet));

  // A toast would cover the sheet's lower fields.
  useLayoutEffect(hideToast, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={closeSheet}
        style={[styles.backdrop, { minHeight: insets.top + SPACING.xxl }]}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={closeSheet}
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, SPACING.lg) },
        ]}
      >
        <View {...swipeHandlers}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <View style={styles.header}>
            {icon && <IconCircle icon={icon} tone={tone} size={48} />}
            <View style={styles.titles}>
              <AppText role="heading" size="heading" weight="bold" numberOfLines={2}>
                {title}
              </AppText>
              {Boolean(subtitle) && (
                <AppText size="small" color="textMuted">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={closeSheet}
              style={styles.closeButton}
            />
          </View>
        </View>
        <FormScrollView contentContainerStyle={styles.body}>{children}</FormScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.tile,
    borderTopRightRadius: RADII.tile,
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  titles: { flex: 1 },
  closeButton: { marginLeft: -SPACING.md },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
});
