import { useTranslation } from 'react-i18next';
import ChildList from '../../../components/children/ChildList';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';

export default function ChildSettingsScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('children.title')} hasBackButton />}>
      <ChildList onSelect={(child) => navigation.navigate('ChildForm', { childId: child.id })} />
    </Screen>
  );
}
