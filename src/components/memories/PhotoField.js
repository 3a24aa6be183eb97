import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, Linking, StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { getErrorMessage } from '../../services/errorService';
import { pickPhoto } from '../../services/photos/photoPicker';
import { toJpegDataUri } from '../../utils/jpeg';
import Banner from '../common/Banner';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Field from '../forms/Field';
import MemoryPhoto from './MemoryPhoto';

const SOURCE_ICONS = { library: 'image-outline', camera: 'camera-outline' };

/**
 * An optional photo, whose form value is described in memoryService. `activeSource` is the source
 * that a photo is being picked from, or null; the form holds it so that it can disable Save.
 */
export default function PhotoField({ control, name, activeSource, onActiveSourceChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value: photo, onChange } = useController({ control, name }).field;
  const [error, setError] = useState(null);
  const settingsAction = {
    label: t('memories.openSettings'),
    onPress: () => Linking.openSettings(),
  };

  async function handlePick(source) {
    setError(null);
    onActiveSourceChange(source);
    const base64 = await pickPhoto(source).catch(setError);
    if (base64) {
      onChange({ base64 });
    }
    onActiveSourceChange(null);
  }

  return (
    <Field label={t('memories.photoField')} hint={t('memories.photoHint')}>
      {error && (
        <Banner
          tone="danger"
          icon="image-off-outline"
          message={getErrorMessage(error)}
          action={error.details?.reason === 'cameraDenied' ? settingsAction : undefined}
        />
      )}
      {photo && (
        <View>
          {photo.id ? (
            <MemoryPhoto photoId={photo.id} resizeMode="contain" style={styles.preview} />
          ) : (
            <Image
              accessible
              accessibilityLabel={t('memories.photo')}
              source={{ uri: toJpegDataUri(photo.base64) }}
              resizeMode="contain"
              style={[styles.preview, { backgroundColor: colors.primaryTint }]}
            />
          )}
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('memories.removePhoto')}
            onPress={() => onChange(null)}
            style={[styles.removeButton, { backgroundColor: colors.surface }]}
          />
        </View>
      )}
      <View style={[styles.sources, (error || photo) && styles.spaced]}>
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <Button
            key={source}
            variant="secondary"
            icon={icon}
            label={t(`memories.photoSources.${source}`)}
            isLoading={activeSource === source}
            disabled={activeSource !== null}
            onPress={() => handlePick(source)}
            style={styles.source}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', height: 168, borderRadius: RADII.control },
  removeButton: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    borderRadius: RADII.pill,
  },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  spaced: { marginTop: SPACING.xs },
  source: { flexGrow: 1 },
});
