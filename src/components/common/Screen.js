import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_STYLE, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/**
 * A full screen with a fixed `header` above scrolling `children`. With `list`, a FlatList's props,
 * the body is virtualized and `children` are the list's header.
 */
export default function Screen({ header, list, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom: insets.bottom + SPACING.xxxl }],
  };

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <View style={CONTENT_STYLE}>{header}</View>
      {list ? (
        <FlatList
          {...scrollProps}
          ListHeaderComponent={<View style={styles.listHeader}>{children}</View>}
          {...list}
        />
      ) : (
        <ScrollView {...scrollProps}>{children}</ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...CONTENT_STYLE, gap: SPACING.sm },
  listHeader: { gap: SPACING.sm },
});
