import { useTranslation } from 'react-i18next';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import InfoRow from '../../../components/settings/InfoRow';

const TOPICS = [
  { key: 'account', icon: 'account-outline', tone: 'primary' },
  { key: 'records', icon: 'cloud-outline', tone: 'bath' },
  { key: 'readers', icon: 'eye-outline', tone: 'diaper' },
  { key: 'editors', icon: 'pencil-outline', tone: 'bottle' },
  { key: 'phone', icon: 'cellphone', tone: 'sleep' },
  { key: 'removal', icon: 'delete-outline', tone: 'food' },
];

export default function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('settings.privacy.title')} hasBackButton />}>
      {TOPICS.map(({ key, icon, tone }) => (
        <InfoRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`settings.privacy.${key}.title`)}
          text={t(`settings.privacy.${key}.text`)}
        />
      ))}
    </Screen>
  );
}
