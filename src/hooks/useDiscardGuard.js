import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelDialog, requestConfirmation } from '../services/dialogService';

/** Asks before a screen with unsaved input closes. Returns a function that closes it unasked. */
export function useDiscardGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (!isDirty || isClosingRef.current) {
          return;
        }
        event.preventDefault();
        isClosingRef.current = await requestConfirmation({
          title: t('form.discardTitle'),
          message: t('form.discardMessage'),
          confirmLabel: t('form.discard'),
          cancelLabel: t('form.keepEditing'),
        });
        if (isClosingRef.current) {
          navigation.dispatch(event.data.action);
        }
      }),
    [isDirty, navigation, t],
  );

  return function closeScreen() {
    // The user may have closed this screen during a slow submit, and goBack would close another.
    if (!isClosingRef.current && navigation.isFocused()) {
      // An attempt to close it during the submit may have opened the discard dialog.
      cancelDialog();
      isClosingRef.current = true;
      navigation.goBack();
    }
  };
}
