import { useTranslation } from 'react-i18next';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';

export default function ExportScreen() {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader hasBackButton title={t('export.title')} />} />;
}
