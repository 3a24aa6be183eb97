import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import ForgottenTimerBanner from '../../../components/nursing/ForgottenTimerBanner';
import NursingSideButton from '../../../components/nursing/NursingSideButton';
import NursingStopwatch from '../../../components/nursing/NursingStopwatch';
import { CARE_TYPES } from '../../../constants/careTypes';
import { SPACING } from '../../../constants/theme';
import { MINUTE_MS } from '../../../constants/time';
import { useLatestCareEvent } from '../../../hooks/useCareEvents';
import { useElapsed } from '../../../hooks/useClock';
import { useFeedToTime, useNursingTimer } from '../../../hooks/useNursingTimer';
import { useRecord } from '../../../hooks/useRecords';
import { formatElapsed, formatTime, joinDetails } from '../../../i18n/formatters';
import { playLogFeedback } from '../../../services/hapticsService';
import { finishNursingTimer, toggleNursingSide } from '../../../services/nursingTimerService';
import { showToast } from '../../../services/toastService';
import { createNursingTimer, TIMED_SIDES } from '../../../utils/nursingTimer';

function PreviousFeed({ childId, currentEventId }) {
  const { t } = useTranslation();
  const feed = useLatestCareEvent(childId, 'breast', ({ id }) => id !== currentEventId);
  const elapsedMinutes = useElapsed(feed?.startAt, MINUTE_MS);
  if (!feed) {
    return null;
  }
  const side = feed.side && t(`care.sides.${feed.side}`);

  return (
    <AppText color="textMuted" isCentered>
      {t('nursing.previousFeed', { details: joinDetails([side, formatElapsed(elapsedMinutes)]) })}
    </AppText>
  );
}

/** Times the feed of `eventId`. Without one it shows the child's timer, or starts a new one. */
export default function NursingTimerSheet({ navigation, route }) {
  const { t } = useTranslation();
  const { childId, eventId } = route.params;
  const child = useRecord('children', childId);
  const current = useNursingTimer(childId);
  const feedToTime = useFeedToTime(childId, eventId);
  const isStarted = current.isActive && (!eventId || !feedToTime || eventId === current.feed.id);
  const { timer, feed } = isStarted
    ? current
    : { timer: createNursingTimer(feedToTime), feed: feedToTime };

  function handleSidePress(side) {
    toggleNursingSide({ childId, timer, side });
    playLogFeedback();
  }

  function handleFinish() {
    navigation.goBack();
    finishNursingTimer(childId);
    playLogFeedback();
    const openFeed = () => navigation.navigate('CareEvent', { eventId: feed.id });
    showToast({
      message: t('nursing.saved'),
      actions: [{ label: t('common.edit'), onPress: openFeed }],
    });
  }

  return (
    <Sheet
      icon={CARE_TYPES.breast.icon}
      tone={CARE_TYPES.breast.tone}
      title={t('nursing.title')}
      subtitle={joinDetails([
        child.name,
        feed && t('nursing.feedAt', { time: formatTime(feed.startAt) }),
      ])}
      footer={<Button label={t('nursing.finish')} disabled={!isStarted} onPress={handleFinish} />}
    >
      <ForgottenTimerBanner childId={childId} />
      <View>
        <NursingStopwatch role="timer" timer={timer} size="display" isCentered />
        <PreviousFeed childId={childId} currentEventId={feed?.id} />
      </View>
      <View style={styles.sides}>
        {TIMED_SIDES.map((side) => (
          <NursingSideButton
            key={side}
            timer={timer}
            side={side}
            onPress={() => handleSidePress(side)}
          />
        ))}
      </View>
      <AppText size="small" color="textMuted" isCentered>
        {t(`nursing.hints.${isStarted ? current.status : 'idle'}`)}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: SPACING.md },
});
