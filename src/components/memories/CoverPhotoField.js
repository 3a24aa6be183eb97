import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { getPhotoId } from '../../utils/memories';
import Touchable from '../common/Touchable';
import Field from '../forms/Field';
import MemoryPhoto from './MemoryPhoto';

/** Chooses the photo of one of `memories`, which all have one. */
export default function CoverPhotoField({ memories, photoId, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderThumbnail({ item: memory }) {
    const isSelected = getPhotoId(memory) === photoId;
    return (
      <Touchable
        role="radio"
        aria-label={memory.text}
        aria-checked={isSelected}
        onPress={() => onChange(getPhotoId(memory))}
        style={[styles.option, { borderColor: isSelected ? colors.primary : colors.surface }]}
      >
        <MemoryPhoto photoId={getPhotoId(memory)} isThumbnail style={styles.thumbnail} />
      </Touchable>
    );
  }

  return (
    <Field label={t('memoryBook.coverPhoto')}>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label={t('memoryBook.coverPhoto')}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={5}
        windowSize={3}
        data={memories}
        renderItem={renderThumbnail}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.xl },
  content: { paddingHorizontal: SPACING.xl },
  option: { padding: 2, borderWidth: 2, borderRadius: RADII.card },
  thumbnail: { width: 68, height: 68, borderRadius: RADII.control },
});
