import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import SwitchRow from '../../../components/common/SwitchRow';
import BookRangeField from '../../../components/memories/BookRangeField';
import CoverPhotoField from '../../../components/memories/CoverPhotoField';
import ProgressCard from '../../../components/transfer/ProgressCard';
import {
  MAX_BOOK_PHOTO_COUNT,
  RECOMMENDED_BOOK_PHOTO_COUNT,
  SELECTED_THANK_YOU_COUNT,
} from '../../../constants/memories';
import { useToday } from '../../../hooks/useClock';
import { useMemories } from '../../../hooks/useMemories';
import { useRecord } from '../../../hooks/useRecords';
import { useTask } from '../../../hooks/useTask';
import { joinDetails } from '../../../i18n/formatters';
import { getErrorMessage } from '../../../services/errorService';
import { exportBook } from '../../../services/memoryBook/bookExport';
import { getPhotoId, sortMemories } from '../../../utils/memories';
import { getBookBounds, getRecentRange, isMonthInRange } from '../../../utils/memoryBookRange';
import { listMonths, toMonth } from '../../../utils/memoryMonths';

function BookSheet({ child, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <Sheet
      icon="book-heart-outline"
      title={t('memoryBook.title')}
      subtitle={t('memoryBook.subtitle', { name: child.name })}
      {...sheetProps}
    />
  );
}

export default function MemoryBookSheet({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const child = useRecord('children', route.params.childId);
  const allMemories = useMemories(child.id);
  const bounds = getBookBounds({ birthDate: child.birthDate, memories: allMemories, today });
  const [range, setRange] = useState(getRecentRange(bounds));
  const [chosenPhotoId, setChosenPhotoId] = useState(null);
  const [shouldPrintAllNotes, setShouldPrintAllNotes] = useState(false);
  const { progress, error, runTask, cancelTask } = useTask();

  if (progress) {
    const { stage, stepNumber, stepCount, fraction } = progress;
    return (
      <BookSheet child={child}>
        <ProgressCard
          title={t('memoryBook.building')}
          message={t(`memoryBook.stages.${stage}`, { stepNumber, stepCount })}
          progress={fraction}
          action={{
            label: t('common.cancel'),
            disabled: stage === 'printing',
            onPress: cancelTask,
          }}
        />
      </BookSheet>
    );
  }

  const memories = allMemories.filter(({ date }) => isMonthInRange(toMonth(date), range));
  const photoMemories = sortMemories(memories.filter(getPhotoId)).reverse();
  const photoIds = photoMemories.map(getPhotoId);
  const coverPhotoId = photoIds.includes(chosenPhotoId) ? chosenPhotoId : photoIds[0];
  const hasTooManyPhotos = photoIds.length > MAX_BOOK_PHOTO_COUNT;
  const photoWarning = hasTooManyPhotos
    ? t('memoryBook.tooManyPhotos', { maxCount: MAX_BOOK_PHOTO_COUNT })
    : t('memoryBook.manyPhotos', { maxCount: RECOMMENDED_BOOK_PHOTO_COUNT });

  const bookOptions = { child, range, memories, coverPhotoId, shouldPrintAllNotes };

  const footer = (
    <>
      {error && (
        <Banner tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} />
      )}
      <Button
        icon="export-variant"
        label={t('memoryBook.create')}
        disabled={hasTooManyPhotos}
        onPress={() => runTask((task) => exportBook(bookOptions, task))}
      />
    </>
  );

  return (
    <BookSheet child={child} footer={footer}>
      <BookRangeField
        birthDate={child.birthDate}
        bounds={bounds}
        range={range}
        hint={joinDetails([
          t('memoryBook.counts.months', { count: listMonths(range).length }),
          t('memoryBook.counts.memories', { count: memories.length }),
          t('memoryBook.counts.photos', { count: photoIds.length }),
        ])}
        onChange={setRange}
      />
      {photoIds.length > RECOMMENDED_BOOK_PHOTO_COUNT && (
        <Banner
          tone={hasTooManyPhotos ? 'danger' : 'warning'}
          icon="image-multiple-outline"
          message={photoWarning}
        />
      )}
      {coverPhotoId && (
        <CoverPhotoField
          memories={photoMemories}
          photoId={coverPhotoId}
          onChange={setChosenPhotoId}
        />
      )}
      <SwitchRow
        label={t('memoryBook.allNotes')}
        detail={t('memoryBook.allNotesDetail', { maxCount: SELECTED_THANK_YOU_COUNT })}
        value={shouldPrintAllNotes}
        onChange={setShouldPrintAllNotes}
      />
    </BookSheet>
  );
}
