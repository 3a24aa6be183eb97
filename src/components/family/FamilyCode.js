import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Platform, Share, StyleSheet, View } from 'react-native';
import { FONT_SIZES, FONT_WEIGHTS, SPACING } from '../../constants/theme';
import { useFamily } from '../../hooks/useFamily';
import { showErrorToast } from '../../services/errorService';
import { showToast } from '../../services/toastService';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';

export const FAMILY_CODE_STYLE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: FONT_SIZES.heading,
  fontWeight: FONT_WEIGHTS.bold,
  letterSpacing: 6,
};

/** The family ID with Copy and Share. */
export default function FamilyCode() {
  const { t } = useTranslation();
  const { code } = useFamily();

  async function handleCopy() {
    await setStringAsync(code);
    showToast({ message: t('family.codeCopied') });
  }

  function handleShare() {
    Share.share({ message: t('family.shareMessage', { code }) }).catch(showErrorToast);
  }

  return (
    <Card style={styles.card}>
      <AppText size="small" weight="semibold" color="textMuted">
        {t('family.code')}
      </AppText>
      <AppText
        testID="family-code"
        aria-label={[...code].join(' ')}
        size="display"
        color="primary"
        selectable
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.code}
      >
        {code}
      </AppText>
      <View style={styles.actions}>
        <Button variant="pill" icon="content-copy" label={t('common.copy')} onPress={handleCopy} />
        <Button
          variant="pill"
          icon="export-variant"
          label={t('common.share')}
          onPress={handleShare}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm },
  code: { ...FAMILY_CODE_STYLE, fontSize: FONT_SIZES.display },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
