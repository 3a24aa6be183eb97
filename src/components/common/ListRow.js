import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTextLayout } from '../../hooks/useTextLayout';
import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Avatar from './Avatar';
import Icon from './Icon';
import IconCircle from './IconCircle';
import SyncMark from './SyncMark';
import Touchable from './Touchable';

/**
 * The row of every list: icon, title, detail, trailing `value` and the avatar of `uid`.
 * `accessory` is a control beside the pressable area. `children` go under the detail.
 * With large text, `value` and a wide `accessory` move below the texts, so that words stay whole.
 */
export default function ListRow({
  icon,
  tone,
  leading = icon && <IconCircle icon={icon} tone={tone} />,
  title,
  detail,
  detailColor = 'textMuted',
  value,
  uid,
  syncStatus,
  hasChevron = false,
  accessory,
  children,
  onPress,
  style,
  ...contentProps
}) {
  const { colors } = useTheme();
  const { isLargeText } = useTextLayout();
  const Content = onPress ? Touchable : View;
  const valueText = value !== undefined && (
    <AppText size="small" color="textMuted" isTabular style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );

  return (
    <View
      style={[styles.row, isLargeText && styles.wrapped, { backgroundColor: colors.card }, style]}
    >
      <Content
        onPress={onPress}
        style={[styles.content, isLargeText && styles.wideContent]}
        {...contentProps}
      >
        {leading}
        <View style={styles.texts}>
          <AppText weight="semibold">{title}</AppText>
          {(Boolean(detail) || Boolean(syncStatus)) && (
            <View style={styles.details}>
              {Boolean(detail) && (
                <AppText size="small" color={detailColor} numberOfLines={3} style={styles.detail}>
                  {detail}
                </AppText>
              )}
              <SyncMark syncStatus={syncStatus} />
            </View>
          )}
          {isLargeText && valueText}
          {children}
        </View>
        {!isLargeText && valueText}
        {uid && <Avatar uid={uid} />}
        {hasChevron && <Icon name="chevron-right" />}
      </Content>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.card },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideContent: { minWidth: '72%' },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  detail: { flexShrink: 1 },
  value: { textAlign: 'right', maxWidth: '40%' },
  accessory: { paddingRight: SPACING.md, paddingVertical: SPACING.sm },
});
