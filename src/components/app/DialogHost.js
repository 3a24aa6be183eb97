import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useDialogStore } from '../../stores/dialogStore';
import AppText from '../common/AppText';
import Button from '../common/Button';

/** Shows the dialog of `requestConfirmation`. */
export default function DialogHost() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { request } = useDialogStore();

  // The keyboard of the form below would cover the dialog's buttons.
  useEffect(() => {
    if (request) {
      Keyboard.dismiss();
    }
  }, [request]);

  if (!request) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel, isDestructive, answer } = request;

  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => answer(false)}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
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
              onPress={() => answer(true)}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: RADII.tile,
  },
  content: { flexShrink: 1, gap: SPACING.md, padding: SPACING.xxl, paddingTop: 0 },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
