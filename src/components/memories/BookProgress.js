import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RADII, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import IconCircle from '../common/IconCircle';

/** `progress` comes from useMemoryBookExport. */
export default function BookProgress({ progress }) {
  const { t } = useTranslation();
  const { stage, stepNumber, stepCount, fraction } = progress;
  const label = t(`memoryBook.stages.${stage}`, { stepNumber, stepCount });

  return (
    <View style={styles.container}>
      <IconCircle icon="book-open-page-variant-outline" size={96} />
      <AppText weight="semibold" isCentered isTabular>
        {label}
      </AppText>
      <View style={styles.track}>
        <ProgressBar aria-label={label} progress={fraction} style={styles.bar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xxl },
  track: { alignSelf: 'stretch', height: SPACING.sm },
  bar: { height: SPACING.sm, borderRadius: RADII.pill },
});
