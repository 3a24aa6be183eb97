import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useParentLookup } from '../../hooks/useFamily';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';

/** A parent's name with a `detail` and a trailing `value`. It is also a chart's legend. */
export default function ParentFigure({ uid, detail, value }) {
  const { name } = useParentLookup()(uid);

  return (
    <View accessible style={styles.row}>
      <View aria-hidden>
        <Avatar uid={uid} />
      </View>
      <View style={styles.texts}>
        <AppText weight="semibold" numberOfLines={2}>
          {name}
        </AppText>
        {Boolean(detail) && (
          <AppText size="small" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      <AppText weight="bold" isTabular>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
