import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPES } from '../../constants/careTypes';
import { HEALTH_ICONS } from '../../constants/health';
import { MEMORY_KINDS } from '../../constants/memories';
import { SPACING } from '../../constants/theme';
import { formatNumber } from '../../i18n/formatters';
import { countRecordsByKind } from '../../utils/import/importPreview';
import AppText from '../common/AppText';
import IconCircle from '../common/IconCircle';

const COLLECTION_ICONS = {
  growthEntries: HEALTH_ICONS.growth,
  illnessEntries: HEALTH_ICONS.illness,
  memories: MEMORY_KINDS.achievement,
};

export default function ImportCounts({ records }) {
  const { t } = useTranslation();

  return (
    <View style={styles.grid}>
      {countRecordsByKind(records).map(({ kind, count }) => {
        const { icon, tone } = CARE_TYPES[kind] ?? COLLECTION_ICONS[kind];
        const label = t(kind in CARE_TYPES ? `care.types.${kind}` : `import.kinds.${kind}`);
        return (
          <View key={kind} accessible aria-label={`${label}: ${count}`} style={styles.item}>
            <IconCircle icon={icon} tone={tone} size={28} />
            <View>
              <AppText weight="semibold" isTabular>
                {formatNumber(count)}
              </AppText>
              <AppText size="caption" color="textMuted">
                {label}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  item: {
    minWidth: '33.3%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingRight: SPACING.xs,
  },
});
