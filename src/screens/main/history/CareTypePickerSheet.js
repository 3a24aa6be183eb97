import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sheet from '../../../components/common/Sheet';
import SmallTile from '../../../components/home/SmallTile';
import { CARE_TYPES } from '../../../constants/careTypes';
import { SPACING } from '../../../constants/theme';
import { formatDate } from '../../../i18n/formatters';

/** Asks for the type of a record to add on `date`. */
export default function CareTypePickerSheet({ navigation, route }) {
  const { t } = useTranslation();
  const { childId, date } = route.params;

  return (
    <Sheet title={t('history.addRecord')} subtitle={formatDate(date, 'long')}>
      <View style={styles.grid}>
        {Object.entries(CARE_TYPES).map(([type, { icon, tone }]) => (
          <View key={type} style={styles.cell}>
            <SmallTile
              icon={icon}
              tone={tone}
              label={t(`care.types.${type}`)}
              onPress={() => navigation.replace('NewCareEvent', { childId, type, date })}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: '45%' },
});
