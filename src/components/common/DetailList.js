import { View } from 'react-native';
import AppText from './AppText';
import Card from './Card';

/** Shows `{ label, value }` items read-only, and leaves out those without a value. */
export default function DetailList({ items }) {
  return (
    <Card>
      {items
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <View key={label}>
            <AppText size="small" weight="semibold" color="textMuted">
              {label}
            </AppText>
            <AppText selectable>{value}</AppText>
          </View>
        ))}
    </Card>
  );
}
