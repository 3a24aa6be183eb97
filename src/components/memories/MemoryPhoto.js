import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePhoto } from '../../hooks/usePhoto';
import { useTheme } from '../../hooks/useTheme';
import { logError } from '../../services/errorService';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const PLACEHOLDER_ICONS = {
  offline: 'cloud-off-outline',
  waiting: 'image-sync-outline',
  unreadable: 'image-broken-variant',
};

const DEFAULT_ASPECT_RATIO = 4 / 3;

/** A narrower photo gets margins, so that the text below it stays in view. */
const MIN_ASPECT_RATIO = 3 / 4;

function useAspectRatio(uri) {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  useEffect(() => {
    if (uri) {
      const handleSize = (width, height) =>
        setAspectRatio(Math.max(MIN_ASPECT_RATIO, width / height));
      Image.getSize(uri, handleSize, logError);
    }
  }, [uri]);
  return aspectRatio;
}

/**
 * A photo document, or the reason why it cannot be shown. `style` gives the frame its size, or with
 * `hasOwnHeight` only its width. A thumbnail's placeholder has no text.
 */
export default function MemoryPhoto({
  photoId,
  resizeMode = 'cover',
  isThumbnail = false,
  hasOwnHeight = false,
  style,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const photo = usePhoto(photoId);
  const aspectRatio = useAspectRatio(hasOwnHeight && photo.uri);
  const [unreadablePhotoId, setUnreadablePhotoId] = useState(null);
  const status = unreadablePhotoId === photoId ? 'unreadable' : photo.status;

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.primaryTint },
        hasOwnHeight && { aspectRatio },
        style,
      ]}
    >
      {status === 'loaded' && (
        <Image
          accessible
          accessibilityLabel={t('memories.photo')}
          source={{ uri: photo.uri }}
          resizeMode={resizeMode}
          onError={() => setUnreadablePhotoId(photoId)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
      {status in PLACEHOLDER_ICONS && (
        <Icon name={PLACEHOLDER_ICONS[status]} size={28} color="primary" />
      )}
      {status in PLACEHOLDER_ICONS && !isThumbnail && (
        <AppText size="small" color="textMuted" isCentered style={styles.message}>
          {t(`memories.photoStates.${status}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, overflow: 'hidden' },
  message: { paddingHorizontal: SPACING.xl },
});
