import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useMembers, useUid } from '../../hooks/useFamily';
import { useTheme } from '../../hooks/useTheme';
import Avatar from '../common/Avatar';
import Icon from '../common/Icon';

/** Both parents joined by a link, with an empty circle for a partner who has not joined. */
export default function LinkedAvatars({ size, color }) {
  const { colors } = useTheme();
  const uid = useUid();
  const { partner } = useMembers();
  const ringStyle = [styles.ring, { borderColor: colors[color] }];

  return (
    <View style={styles.row}>
      <View style={ringStyle}>
        <Avatar uid={uid} size={size} />
      </View>
      <Icon name={partner ? 'link-variant' : 'dots-horizontal'} size={size * 0.45} color={color} />
      <View style={[ringStyle, !partner && styles.emptyRing]}>
        {partner ? (
          <Avatar uid={partner.id} size={size} />
        ) : (
          <View style={[styles.emptySlot, { width: size, height: size }]}>
            <Icon name="account-plus-outline" size={size * 0.45} color={color} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  ring: { borderRadius: RADII.pill, borderWidth: 2 },
  emptyRing: { borderStyle: 'dashed' },
  emptySlot: { alignItems: 'center', justifyContent: 'center' },
});
