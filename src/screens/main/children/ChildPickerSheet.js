import { useTranslation } from 'react-i18next';
import ChildList from '../../../components/children/ChildList';
import Sheet from '../../../components/common/Sheet';
import { selectChild } from '../../../services/childService';

export default function ChildPickerSheet({ navigation }) {
  const { t } = useTranslation();

  function handleSelect(child) {
    selectChild(child.id);
    navigation.goBack();
  }

  return (
    <Sheet title={t('children.title')}>
      <ChildList onSelect={handleSelect} />
    </Sheet>
  );
}
