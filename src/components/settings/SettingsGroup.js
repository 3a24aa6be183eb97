import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';

/** A titled card with a divider between its rows. */
export default function SettingsGroup({ title, children }) {
  const { colors } = useTheme();
  const dividerStyle = { borderTopWidth: 1, borderTopColor: colors.border };

  return (
    <View style={styles.group}>
      <SectionHeader title={title} />
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && dividerStyle}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: SPACING.sm },
  card: { padding: 0, gap: 0 },
});
