import { useTranslation } from 'react-i18next';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';

export default function ImportScreen() {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader hasBackButton title={t('import.title')} />} />;
}
