import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/common/ListRow';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';

export default function MoreScreen({ links }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<ScreenHeader title={t('more.title')} subtitle={t('more.subtitle')} />}>
      {links.map(({ routeName, titleKey, detailKey, icon, tone }) => (
        <ListRow
          key={routeName}
          icon={icon}
          tone={tone}
          title={t(titleKey)}
          detail={t(detailKey)}
          hasChevron
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </Screen>
  );
}
