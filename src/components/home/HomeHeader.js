import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useMembers } from '../../hooks/useFamily';
import { formatAge } from '../../i18n/formatters';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Icon from '../common/Icon';
import IconCircle from '../common/IconCircle';
import Touchable from '../common/Touchable';
import SyncIndicator from '../sync/SyncIndicator';

const AVATAR_SIZE = 32;

export default function HomeHeader({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { members, partner } = useMembers();

  return (
    <View>
      <View style={styles.topRow}>
        <Touchable
          aria-label={child ? t('children.switch', { name: child.name }) : t('children.title')}
          onPress={() => navigation.navigate('ChildPicker')}
          style={styles.switcher}
        >
          <AppText size="large" weight="bold" numberOfLines={1} style={styles.name}>
            {child?.name ?? t('common.appName')}
          </AppText>
          <Icon name="chevron-down" size={24} />
        </Touchable>
        <Touchable
          aria-label={t(partner ? 'family.title' : 'family.invite.title')}
          onPress={() => navigation.navigate('Invitation')}
          style={styles.avatars}
        >
          {members.map((member) => (
            <Avatar key={member.id} uid={member.id} size={AVATAR_SIZE} />
          ))}
          {!partner && <IconCircle icon="account-plus-outline" size={AVATAR_SIZE} />}
        </Touchable>
      </View>
      <View style={styles.subtitle}>
        {child && (
          <AppText size="small" color="textMuted" style={styles.age}>
            {formatAge(child.birthDate, today)} ·
          </AppText>
        )}
        <SyncIndicator style={styles.indicator} />
      </View>
    </View>
  );
}

// The name's touch area grows upwards and the indicator's downwards, so that they do not overlap.
const styles = StyleSheet.create({
  topRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  switcher: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  name: { flexShrink: 1 },
  avatars: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  age: { paddingTop: SPACING.xs },
  indicator: {
    minHeight: SIZES.touchTarget,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl + 2,
  },
});
