import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useChoreTypes } from '../../hooks/useChoreTypes';
import { useToday } from '../../hooks/useClock';
import { formatPointDelta, getSubjectAppearance, REWARD_STYLE } from '../../i18n/balanceText';
import { formatDateTime, joinDetails } from '../../i18n/formatters';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';

const STYLES_BY_REASON = {
  night_bonus: { icon: 'weather-night', tone: 'sleep' },
  reversal: { icon: 'undo-variant', tone: 'warning' },
  redeem: REWARD_STYLE,
};

function getReasonKey({ reason, reversedReasons }) {
  const isBonusReversal = reason === 'reversal' && !reversedReasons.includes('record');
  return `points.reasons.${isBonusReversal ? 'bonusReversal' : reason}`;
}

function PointEntryRow({ entry }) {
  const { t } = useTranslation();
  const today = useToday();
  const subject = getSubjectAppearance(entry.subject, useChoreTypes());
  const { reason, delta, userId, at } = entry;

  return (
    <ListRow
      testID="point-entry-row"
      accessible
      {...subject}
      {...STYLES_BY_REASON[reason]}
      title={entry.title ?? subject?.title}
      detail={joinDetails([
        reason !== 'record' && t(getReasonKey(entry)),
        formatDateTime(at, today),
      ])}
      value={
        <AppText weight="semibold" color={delta > 0 ? 'success' : 'text'} isTabular>
          {formatPointDelta(delta)}
        </AppText>
      }
      uid={userId}
    />
  );
}

export default memo(PointEntryRow);
