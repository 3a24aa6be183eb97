import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { hideToast } from '../../services/toastService';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';

const ICONS = {
  success: { name: 'check-circle', color: 'toastSuccess' },
  error: { name: 'alert-circle', color: 'toastError' },
  info: { name: 'information', color: 'toastAction' },
};

function ToastCard({ kind, message, actions, onHide }) {
  const { colors } = useTheme();

  return (
    <View role="status" style={[styles.card, { backgroundColor: colors.toast }]}>
      <Icon {...ICONS[kind]} />
      <AppText color="onToast" style={styles.message}>
        {message}
      </AppText>
      {actions.map(({ label, onPress }) => (
        <Button
          key={label}
          variant="link"
          color="toastAction"
          label={label}
          // The swipe gesture would otherwise take over a press that moves by 3 points.
          cancelable={false}
          onPress={() => {
            onHide();
            onPress();
          }}
        />
      ))}
    </View>
  );
}

// A hidden toast renders nothing, so a screen reader cannot reach an expired Undo.
const TOAST_CONFIG = {
  app: ({ props, isVisible, hide }) => isVisible && <ToastCard {...props} onHide={hide} />,
};

export default function ToastHost() {
  useEffect(() => hideToast, []);
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="app"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + SIZES.tabBar + SPACING.md}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: SIZES.maxContentWidth,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADII.card,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
