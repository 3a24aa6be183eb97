import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChildren } from '../../hooks/useChildren';
import EmptyState from '../common/EmptyState';

/** The body of a screen that needs a child, in a family without an active one. */
export default function NoChildState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasArchivedChild = useChildren().length > 0;
  const action = hasArchivedChild
    ? { label: t('children.manage'), onPress: () => navigation.navigate('ChildPicker') }
    : { label: t('children.add'), icon: 'plus', onPress: () => navigation.navigate('ChildForm') };

  return (
    <EmptyState
      icon="baby-face-outline"
      title={t('children.emptyTitle')}
      message={t(hasArchivedChild ? 'children.allArchived' : 'children.emptyMessage')}
      action={action}
    />
  );
}
