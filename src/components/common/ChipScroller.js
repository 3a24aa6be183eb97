import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';

/** One row of chips that scrolls to the edges of a screen or sheet. */
export default function ChipScroller(scrollProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.xl },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
});
