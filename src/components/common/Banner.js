import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTextLayout } from '../../hooks/useTextLayout';
import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** `tone` is primary, warning, danger or success. `action` is `{ label, onPress }`. */
export default function Banner({ tone = 'primary', icon, title, message, action, children }) {
  const { colors } = useTheme();
  const { isLargeText } = useTextLayout();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && (title ?? message));
  const colorStyle = { backgroundColor: colors[`${tone}Tint`], borderLeftColor: colors[tone] };
  const actionButton = action && (
    <Button
      variant="link"
      color={tone}
      style={isLargeText ? styles.stackedAction : styles.inlineAction}
      {...action}
    />
  );

  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.banner, colorStyle]}>
      <View style={styles.row}>
        <Icon name={icon} size={22} color={tone} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <AppText weight="bold" color={tone}>
              {title}
            </AppText>
          )}
          {Boolean(message) && <AppText size="small">{message}</AppText>}
        </View>
        {!isLargeText && actionButton}
      </View>
      {isLargeText && actionButton}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderLeftWidth: 4,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  stackedAction: { alignSelf: 'flex-end' },
  inlineAction: { maxWidth: '40%', marginVertical: -SPACING.sm },
});
