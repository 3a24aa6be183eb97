import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import SectionHeader from '../../../components/common/SectionHeader';
import { useChoreTypes } from '../../../hooks/useChoreTypes';
import { getChoreAppearance, getChoreTypeName } from '../../../i18n/balanceText';
import { formatDuration } from '../../../i18n/formatters';
import { updateChoreType } from '../../../services/choreService';

function ChoreTypeRow({ choreType, ...rowProps }) {
  return (
    <ListRow
      {...getChoreAppearance(choreType)}
      detail={formatDuration(choreType.defaultMin)}
      syncStatus={choreType.syncStatus}
      {...rowProps}
    />
  );
}

export default function ChoreTypesScreen({ navigation }) {
  const { t } = useTranslation();
  const choreTypes = useChoreTypes();
  const activeTypes = choreTypes.filter(({ archived }) => !archived);
  const removedTypes = choreTypes.filter(({ archived }) => archived);
  const openForm = (choreTypeId) => navigation.navigate('ChoreType', { choreTypeId });

  const header = (
    <ScreenHeader
      hasBackButton
      title={t('chores.typesTitle')}
      action={{
        icon: 'plus',
        label: t('chores.new'),
        'aria-label': t('chores.newType'),
        onPress: () => openForm(),
      }}
    />
  );

  return (
    <Screen header={header}>
      {activeTypes.map((choreType) => (
        <ChoreTypeRow
          key={choreType.id}
          choreType={choreType}
          aria-label={t('chores.editNamedType', { name: getChoreTypeName(choreType) })}
          hasChevron
          onPress={() => openForm(choreType.id)}
        />
      ))}
      {removedTypes.length > 0 && <SectionHeader title={t('chores.removed')} />}
      {removedTypes.map((choreType) => (
        <ChoreTypeRow
          key={choreType.id}
          choreType={choreType}
          accessory={
            <Button
              variant="quietPill"
              label={t('chores.restore')}
              aria-label={t('chores.restoreType', { name: getChoreTypeName(choreType) })}
              onPress={() => updateChoreType(choreType, { archived: false })}
            />
          }
        />
      ))}
    </Screen>
  );
}
