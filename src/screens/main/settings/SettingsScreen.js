import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Avatar from '../../../components/common/Avatar';
import ListRow from '../../../components/common/ListRow';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import DisplaySettings from '../../../components/settings/DisplaySettings';
import FamilySettings from '../../../components/settings/FamilySettings';
import InfoRow from '../../../components/settings/InfoRow';
import NotificationSettings from '../../../components/settings/NotificationSettings';
import SettingsGroup from '../../../components/settings/SettingsGroup';
import SettingsLink from '../../../components/settings/SettingsLink';
import { SPACING } from '../../../constants/theme';
import { useMembers } from '../../../hooks/useFamily';
import { requestSignOut } from '../../../services/authService';

const DATA_LINKS = [
  { key: 'import', routeName: 'Import', icon: 'tray-arrow-down', tone: 'bath' },
  { key: 'export', routeName: 'Export', icon: 'tray-arrow-up', tone: 'bath' },
  { key: 'privacy', routeName: 'Privacy', icon: 'shield-lock-outline', tone: 'diaper' },
];

const DESTRUCTIVE_LINKS = [
  { key: 'leave', routeName: 'LeaveFamily', icon: 'exit-run' },
  { key: 'delete', routeName: 'DeleteAccount', icon: 'delete-outline' },
];

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { me } = useMembers();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} hasBackButton />}>
      {me && (
        <SettingsLink
          routeName="ProfileSettings"
          leading={<Avatar uid={me.id} size={56} />}
          title={me.displayName}
          detail={t('settings.profile.detail')}
          syncStatus={me.syncStatus}
        />
      )}
      <FamilySettings />
      <NotificationSettings />
      <DisplaySettings />
      <SettingsGroup title={t('settings.data')}>
        {DATA_LINKS.map(({ key, ...linkProps }) => (
          <SettingsLink
            key={key}
            title={t(`settings.${key}.title`)}
            detail={t(`settings.${key}.detail`)}
            {...linkProps}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title={t('settings.about')}>
        <InfoRow
          icon="stethoscope"
          tone="medicine"
          title={t('settings.disclaimer')}
          text={t('common.disclaimer')}
        />
        <SettingsLink
          routeName="DataSources"
          icon="book-open-variant-outline"
          tone="sleep"
          title={t('settings.sources.title')}
          detail={t('settings.sources.detail')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('account.title')}>
        <ListRow icon="logout" title={t('common.signOut')} onPress={requestSignOut} />
        {DESTRUCTIVE_LINKS.map(({ key, ...linkProps }) => (
          <SettingsLink
            key={key}
            tone="danger"
            title={
              <AppText weight="semibold" color="danger">
                {t(`account.${key}.title`)}
              </AppText>
            }
            {...linkProps}
          />
        ))}
      </SettingsGroup>
      <AppText size="small" color="textMuted" isCentered style={styles.version}>
        {[t('common.appName'), Constants.expoConfig?.version].join(' ')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: SPACING.md },
});
