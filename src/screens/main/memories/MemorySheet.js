import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import MissingRecordSheet from '../../../components/common/MissingRecordSheet';
import Sheet from '../../../components/common/Sheet';
import SyncMark from '../../../components/common/SyncMark';
import MemoryPhoto from '../../../components/memories/MemoryPhoto';
import { MEMORY_KINDS } from '../../../constants/memories';
import { RADII } from '../../../constants/theme';
import { useParentLookup, useUid } from '../../../hooks/useFamily';
import { useRecord } from '../../../hooks/useRecords';
import { formatDate, joinDetails } from '../../../i18n/formatters';
import { formatAgeOnDate } from '../../../i18n/memoryText';
import { getPhotoId } from '../../../utils/memories';

/** Shows a memory with its uncropped photo. Only its author can go on to edit it. */
export default function MemorySheet({ navigation, route }) {
  const { t } = useTranslation();
  const uid = useUid();
  const getParent = useParentLookup();
  const memory = useRecord('memories', route.params.memoryId);
  const child = useRecord('children', memory?.childId);

  if (!memory || !child) {
    return <MissingRecordSheet />;
  }

  const { id: memoryId, kind, date, createdBy } = memory;
  const photoId = getPhotoId(memory);
  const isOwn = createdBy === uid;

  const editButton = (
    <Button
      variant="secondary"
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => navigation.replace('MemoryForm', { childId: child.id, memoryId })}
    />
  );

  return (
    <Sheet
      {...MEMORY_KINDS[kind]}
      title={t(`memories.kinds.${kind}`)}
      subtitle={formatDate(date, 'long')}
      footer={isOwn && editButton}
    >
      {photoId && (
        <MemoryPhoto photoId={photoId} resizeMode="contain" hasOwnHeight style={styles.photo} />
      )}
      <AppText size="title" selectable>
        {memory.text}
      </AppText>
      <View>
        <AppText size="small" weight="semibold" color="textMuted">
          {joinDetails([child.name, formatAgeOnDate(child.birthDate, date)])}
        </AppText>
        <AppText size="small" color="textMuted">
          {isOwn
            ? t('common.loggedByYou')
            : t('common.loggedBy', { name: getParent(createdBy).name })}
        </AppText>
        <SyncMark syncStatus={memory.syncStatus} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: RADII.card },
});
