import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const APPEARANCES = {
  pending: { icon: 'clock-outline', color: 'textMuted' },
  refused: { icon: 'alert-circle-outline', color: 'danger' },
};

/** Marks a record whose `syncStatus` is 'pending' or 'refused', and renders nothing otherwise. */
export default function SyncMark({ syncStatus }) {
  const { t } = useTranslation();
  if (!syncStatus) {
    return null;
  }
  const { icon, color } = APPEARANCES[syncStatus];

  return (
    <View style={styles.mark}>
      <Icon name={icon} size={14} color={color} />
      <AppText size="small" color={color}>
        {t(`sync.marks.${syncStatus}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
