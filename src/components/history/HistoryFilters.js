import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARE_TYPES } from '../../constants/careTypes';
import { useCareEventsInRange } from '../../hooks/useCareEvents';
import { useMembers, useParentLookup } from '../../hooks/useFamily';
import { getDateRange } from '../../utils/dates';
import { toggleListItem } from '../../utils/textLists';
import Chip from '../common/Chip';
import ChipScroller from '../common/ChipScroller';
import RadioChips from '../common/RadioChips';

/** No selected type means every type, and a null `loggerId` means both parents. */
export const NO_FILTERS = { types: [], loggerId: null };

export function matchesFilters(event, { types, loggerId }) {
  return (
    (types.length === 0 || types.includes(event.type)) &&
    (loggerId === null || event.loggerId === loggerId)
  );
}

function TypeFilter({ types, onChange }) {
  const { t } = useTranslation();

  return (
    <ChipScroller role="group" aria-label={t('history.typeFilter')}>
      <Chip
        role="checkbox"
        label={t('history.allTypes')}
        isSelected={types.length === 0}
        onPress={() => onChange([])}
      />
      {Object.entries(CARE_TYPES).map(([type, { icon, tone }]) => (
        <Chip
          key={type}
          role="checkbox"
          icon={icon}
          tone={tone}
          label={t(`care.types.${type}`)}
          isSelected={types.includes(type)}
          onPress={() => onChange(toggleListItem(types, type))}
        />
      ))}
    </ChipScroller>
  );
}

/** Offers the members, and any former member who logged on `date`. */
function ParentFilter({ childId, date, loggerId, onChange }) {
  const { t } = useTranslation();
  const { members } = useMembers();
  const getParent = useParentLookup();
  const { records } = useCareEventsInRange(childId, getDateRange(date));
  const uids = new Set(
    [...members.map(({ id }) => id), ...records.map((event) => event.loggerId), loggerId].filter(
      Boolean,
    ),
  );
  if (uids.size < 2) {
    return null;
  }

  return (
    <RadioChips
      label={t('history.parentFilter')}
      options={[
        { value: null, label: t('history.allParents') },
        ...[...uids].map((uid) => ({ value: uid, label: getParent(uid).name })),
      ]}
      value={loggerId}
      onChange={onChange}
    />
  );
}

export default function HistoryFilters({ childId, date, filters, onChange }) {
  return (
    <View>
      <TypeFilter types={filters.types} onChange={(types) => onChange({ ...filters, types })} />
      <ParentFilter
        childId={childId}
        date={date}
        loggerId={filters.loggerId}
        onChange={(loggerId) => onChange({ ...filters, loggerId })}
      />
    </View>
  );
}
