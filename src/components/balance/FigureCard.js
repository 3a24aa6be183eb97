import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconCircle from '../common/IconCircle';

/** A card of Balance with an icon, a title and a detail above its figures. */
export default function FigureCard({ icon, tone, title, detail, children, testID }) {
  return (
    <Card testID={testID}>
      <View style={styles.header}>
        <IconCircle icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText role="heading" weight="bold">
            {title}
          </AppText>
          <AppText size="small" color="textMuted">
            {detail}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
