import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useChildren } from '../../hooks/useChildren';
import { useFamily, useMembers } from '../../hooks/useFamily';
import { useTheme } from '../../hooks/useTheme';
import { formatYen, joinList } from '../../i18n/formatters';
import { requestConfirmation } from '../../services/dialogService';
import { showErrorToast } from '../../services/errorService';
import { rotateFamilyCode } from '../../services/familyService';
import { showToast } from '../../services/toastService';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';
import FamilyCode from '../family/FamilyCode';
import SettingsGroup from './SettingsGroup';
import SettingsLink from './SettingsLink';

function ReplaceCodeRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isReplacing, setIsReplacing] = useState(false);

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.code.dialogTitle'),
      message: t('settings.code.dialogMessage'),
      confirmLabel: t('settings.code.confirm'),
      isDestructive: false,
    });
    if (isConfirmed) {
      setIsReplacing(true);
      await rotateFamilyCode().then(
        () => showToast({ message: t('settings.code.replaced') }),
        showErrorToast,
      );
      setIsReplacing(false);
    }
  }

  return (
    <ListRow
      icon="autorenew"
      title={t('settings.code.replace')}
      detail={t('settings.code.detail')}
      disabled={isReplacing}
      onPress={handlePress}
      accessory={
        isReplacing && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      }
    />
  );
}

export default function FamilySettings() {
  const { t } = useTranslation();
  const family = useFamily();
  const { partner } = useMembers();
  const childNames = useChildren()
    .filter((child) => !child.archived)
    .map((child) => child.name);

  return (
    <SettingsGroup title={t('settings.family')}>
      {partner ? (
        <ListRow
          leading={<Avatar uid={partner.id} size={40} />}
          title={partner.displayName}
          detail={t('settings.partner')}
        />
      ) : (
        <SettingsLink
          routeName="Invitation"
          icon="account-plus-outline"
          title={t('family.invite.title')}
          detail={t('family.invite.subtitle')}
        />
      )}
      <SettingsLink
        routeName="ChildSettings"
        icon="baby-face-outline"
        tone="bottle"
        title={t('children.title')}
        detail={joinList(childNames) || t('children.add')}
      />
      <SettingsLink
        routeName="HourlyRateSettings"
        icon="cash-multiple"
        tone="play"
        title={t('settings.rate.title')}
        value={formatYen(family.hourlyRateJpy)}
        syncStatus={family.syncStatus}
      />
      <FamilyCode />
      <ReplaceCodeRow />
    </SettingsGroup>
  );
}
