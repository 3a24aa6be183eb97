import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MEMORY_KINDS } from '../../constants/memories';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { formatDate, joinDetails } from '../../i18n/formatters';
import { formatAgeOnDate } from '../../i18n/memoryText';
import { getPhotoId } from '../../utils/memories';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import IconCircle from '../common/IconCircle';
import SyncMark from '../common/SyncMark';
import Touchable from '../common/Touchable';
import MemoryPhoto from './MemoryPhoto';

function MemoryCard({ memory, birthDate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { kind, date } = memory;
  const photoId = getPhotoId(memory);

  return (
    <Touchable
      testID="memory-card"
      onPress={() => navigation.navigate('Memory', { memoryId: memory.id })}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      {photoId && <MemoryPhoto photoId={photoId} style={styles.photo} />}
      <View style={styles.row}>
        <IconCircle {...MEMORY_KINDS[kind]} />
        <View style={styles.texts}>
          <AppText size="caption" weight="bold" color={MEMORY_KINDS[kind].tone}>
            {t(`memories.kinds.${kind}`)}
          </AppText>
          <AppText weight="semibold" numberOfLines={4}>
            {memory.text}
          </AppText>
          <AppText size="small" color="textMuted">
            {joinDetails([formatDate(date, 'short'), formatAgeOnDate(birthDate, date)])}
          </AppText>
          <SyncMark syncStatus={memory.syncStatus} />
        </View>
        <Avatar uid={memory.createdBy} />
      </View>
    </Touchable>
  );
}

export default memo(MemoryCard);

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: 5 / 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
});
