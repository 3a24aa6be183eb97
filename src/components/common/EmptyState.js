import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconCircle from './IconCircle';

/** An illustration, a sentence and the next action. `action` holds a Button's props. */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <IconCircle icon={icon} tone={tone} size={96} />
        <View style={styles.sparkle}>
          <IconCircle icon="star-four-points" tone="bottle" size={32} />
        </View>
      </View>
      {Boolean(title) && (
        <AppText size="title" weight="bold" isCentered>
          {title}
        </AppText>
      )}
      {Boolean(message) && (
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
  illustration: { marginBottom: SPACING.sm },
  sparkle: { position: 'absolute', top: -2, right: -8 },
  action: { marginTop: SPACING.sm },
});
