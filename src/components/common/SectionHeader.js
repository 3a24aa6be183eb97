import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';

/** `action` is `{ label, onPress }`. */
export default function SectionHeader({ title, detail, action }) {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText role="heading" size="title" weight="bold">
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText size="small" color="textMuted" style={styles.detail}>
            {detail}
          </AppText>
        )}
      </View>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget - SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  detail: { flexShrink: 1 },
});
