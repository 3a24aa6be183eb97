import { StyleSheet, View } from 'react-native';
import { CARE_TYPES } from '../../constants/careTypes';
import { SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** Shows the result of `listHandoverLines`. `isTruncated` limits each to one line of text. */
export default function HandoverLines({ lines, isTruncated }) {
  return (
    <View style={styles.lines}>
      {lines.map(({ key, type, label, text }) => (
        <View key={key} testID="handover-line" style={styles.line}>
          <Icon name={CARE_TYPES[type].icon} size={18} color={CARE_TYPES[type].tone} />
          <AppText size="small" numberOfLines={isTruncated ? 1 : undefined} style={styles.text}>
            <AppText size="small" weight="bold">{`${label} `}</AppText>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.xs },
  line: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
