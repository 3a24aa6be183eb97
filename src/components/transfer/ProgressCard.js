import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RADII, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';

/** `progress` is a fraction from 0 to 1. `action` is the `{ label, onPress }` that stops the work. */
export default function ProgressCard({ title, message, progress, action }) {
  return (
    <Card>
      <View style={styles.heading}>
        <AppText size="title" weight="bold" style={styles.title}>
          {title}
        </AppText>
        <AppText size="title" weight="bold" color="primary" isTabular>
          {`${Math.floor(progress * 100)}%`}
        </AppText>
      </View>
      <View style={styles.track}>
        <ProgressBar aria-label={title} progress={progress} style={styles.track} />
      </View>
      {Boolean(message) && (
        <AppText size="small" color="textMuted">
          {message}
        </AppText>
      )}
      <Button variant="secondary" {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  title: { flex: 1 },
  track: { height: 8, borderRadius: RADII.pill },
});
