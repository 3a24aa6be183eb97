import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useDialogStore } from '../../stores/dialogStore';
import AppText from '../common/AppText';
import Button from '../common/Button';

const MAX_WIDTH = 400;

/** The size is in points: on iOS, Paper nests two views, and a percentage refers to the outer one. */
function useDialogSize() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width: Math.min(MAX_WIDTH, width - 2 * SPACING.xl),
    maxHeight: height - insets.top - insets.bottom - 2 * SPACING.xl,
  };
}

/** Shows the dialog of `requestConfirmation`. */
export default function DialogHost() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { request } = useDialogStore();
  const size = useDialogSize();

  // The keyboard of the form below would cover the dialog's buttons.
  useEffect(() => {
    if (request) {
      Keyboard.dismiss();
    }
  }, [request]);

  if (!request) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel, isDestructive, onAnswer } = request;

  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => onAnswer(false)}
        style={[styles.dialog, size, { backgroundColor: colors.surface }]}
      >
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <AppText role="heading" size="heading" weight="bold">
            {title}
          </AppText>
          <ScrollView>
            <AppText color="textMuted">{message}</AppText>
          </ScrollView>
          <View style={styles.actions}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderRadius: RADII.tile },
  content: { flexShrink: 1, gap: SPACING.md, padding: SPACING.xxl, paddingTop: 0 },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
