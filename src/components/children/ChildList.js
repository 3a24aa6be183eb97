import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useChildren, useSelectedChild } from '../../hooks/useChildren';
import { useToday } from '../../hooks/useClock';
import { formatAge } from '../../i18n/formatters';
import { updateChild } from '../../services/childService';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';

/** The family's children, with editing, restoring and adding. `onSelect` gets a pressed child. */
export default function ChildList({ onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const children = useChildren();
  const selectedChild = useSelectedChild();
  const archivedChildren = children.filter((child) => child.archived);

  const getRowProps = (child) => ({
    title: child.name,
    detail: formatAge(child.birthDate, today),
    syncStatus: child.syncStatus,
  });

  return (
    <View style={styles.list}>
      {children
        .filter((child) => !child.archived)
        .map((child) => (
          <ListRow
            key={child.id}
            {...getRowProps(child)}
            icon={child === selectedChild ? 'check' : 'baby-face-outline'}
            tone={child === selectedChild ? 'primary' : 'bottle'}
            aria-selected={child === selectedChild}
            onPress={() => onSelect(child)}
            accessory={
              <IconButton
                icon="pencil-outline"
                label={t('children.editChild', { name: child.name })}
                onPress={() => navigation.navigate('ChildForm', { childId: child.id })}
              />
            }
          />
        ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t('children.add')}
        onPress={() => navigation.navigate('ChildForm')}
      />
      {archivedChildren.length > 0 && <SectionHeader title={t('children.archived')} />}
      {archivedChildren.map((child) => (
        <ListRow
          key={child.id}
          {...getRowProps(child)}
          icon="archive-outline"
          accessory={
            <Button
              variant="pill"
              label={t('children.restore')}
              onPress={() => updateChild(child, { archived: false })}
            />
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
