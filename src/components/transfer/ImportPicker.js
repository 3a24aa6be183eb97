import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IMPORT_SOURCES } from '../../../functions/src/domain/importRecords';
import { SPACING } from '../../constants/theme';
import { IMPORT_SOURCE_ICONS } from '../../constants/transfer';
import { pasteInputs, pickInputs } from '../../services/transfer/importReader';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ListRow from '../common/ListRow';

/** Explains the formats. `onRead` gets a function that resolves to the inputs. */
export default function ImportPicker({ onRead }) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      {IMPORT_SOURCES.map((source) => (
        <ListRow
          key={source}
          {...IMPORT_SOURCE_ICONS[source]}
          title={t(`import.sources.${source}`)}
        >
          <AppText size="small" color="textMuted">
            {t(`import.instructions.${source}`)}
          </AppText>
        </ListRow>
      ))}
      <Button
        icon="file-upload-outline"
        label={t('import.chooseFiles')}
        onPress={() => onRead(pickInputs)}
        style={styles.firstButton}
      />
      <Button
        variant="secondary"
        icon="content-paste"
        label={t('import.paste')}
        onPress={() => onRead(pasteInputs)}
      />
      <AppText size="small" color="textMuted" isCentered>
        {t('import.previewFirst')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginBottom: SPACING.sm },
  firstButton: { marginTop: SPACING.sm },
});
