import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/common/ListRow';
import Sheet from '../../../components/common/Sheet';
import { CARE_TYPES } from '../../../constants/careTypes';
import { useCareGrid } from '../../../hooks/useCareGrid';
import { useLogCareEvent } from '../../../hooks/useLogCareEvent';
import { useRecord } from '../../../hooks/useRecords';

export default function MoreCareSheet({ navigation, route }) {
  const { t } = useTranslation();
  const child = useRecord('children', route.params.childId);
  const { moreTypes } = useCareGrid(child);
  const logCareEvent = useLogCareEvent();

  function handleLog(type) {
    navigation.goBack();
    logCareEvent({ childId: child.id, type });
  }

  return (
    <Sheet title={t('home.moreTitle')} subtitle={child.name}>
      {moreTypes.map((type) => (
        <ListRow
          key={type}
          icon={CARE_TYPES[type].icon}
          tone={CARE_TYPES[type].tone}
          title={t(`care.types.${type}`)}
          aria-label={t(`care.log.${type}`)}
          onPress={() => handleLog(type)}
        />
      ))}
    </Sheet>
  );
}
