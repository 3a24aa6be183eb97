import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HEALTH_ICONS } from '../../constants/health';
import { describeIllnessSummary } from '../../i18n/healthText';
import { getEpisodeDates, summarizeIllness } from '../../utils/illness';
import ListRow from '../common/ListRow';
import { formatDateSpan } from '../../i18n/formatters';

/** `episode` is an item of `groupIntoEpisodes`. */
export default function IllnessEpisodeRow({ childId, episode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firstDate, lastDate } = getEpisodeDates(episode);

  return (
    <ListRow
      testID="illness-episode-row"
      icon="history"
      tone={HEALTH_ICONS.illness.tone}
      title={formatDateSpan(firstDate, lastDate)}
      detail={describeIllnessSummary(summarizeIllness(episode)) || t('health.illness.note')}
      syncStatus={episode.find(({ entry }) => entry.syncStatus)?.entry.syncStatus}
      hasChevron
      onPress={() => navigation.navigate('IllnessEpisode', { childId, firstDate, lastDate })}
    />
  );
}
