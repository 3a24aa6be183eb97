import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

export default function ChipRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
