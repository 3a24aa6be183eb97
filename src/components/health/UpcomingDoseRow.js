import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEALTH_ICONS } from '../../constants/health';
import { SPACING } from '../../constants/theme';
import { getDoseTitle, listDueDateTexts } from '../../i18n/vaccineText';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ListRow from '../common/ListRow';

const ASK_DOCTOR_APPEARANCE = { icon: 'stethoscope', tone: 'warning' };
const APPEARANCES = {
  overdue: { ...HEALTH_ICONS.vaccine, tone: 'danger' },
  upcoming: HEALTH_ICONS.vaccine,
  consultDoctor: ASK_DOCTOR_APPEARANCE,
  expired: ASK_DOCTOR_APPEARANCE,
};

/** `dose` is an item of `getUpcomingDoses`. */
export default function UpcomingDoseRow({ dose, today, onRecord }) {
  const { t } = useTranslation();
  const title = getDoseTitle(dose);
  const isDue = dose.status === 'overdue' || (dose.status === 'upcoming' && dose.dueDate <= today);

  return (
    <ListRow
      testID={`${dose.status}-dose-row`}
      accessible
      {...APPEARANCES[dose.status]}
      title={title}
      accessory={
        <Button
          variant={isDue ? 'pill' : 'quietPill'}
          label={t('health.vaccines.record')}
          aria-label={t('health.vaccines.recordDose', { title })}
          onPress={onRecord}
        />
      }
    >
      <View style={styles.texts}>
        {listDueDateTexts(dose, today).map((text, index) => (
          <AppText
            key={text}
            size="small"
            weight={index === 0 ? 'regular' : 'semibold'}
            color={dose.status === 'overdue' ? 'danger' : 'textMuted'}
            style={styles.text}
          >
            {text}
          </AppText>
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // Separate texts wrap between the date and the distance, also in Japanese.
  texts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  text: { flexShrink: 1 },
});
