import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconCircle from '../common/IconCircle';

/** A card with an icon, a title and a `text` of any length. */
export default function InfoRow({ icon, tone, title, text }) {
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText role="heading" weight="semibold">
          {title}
        </AppText>
        <AppText size="small" color="textMuted">
          {text}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs / 2 },
});
