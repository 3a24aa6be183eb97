import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { joinDetails } from '../../i18n/formatters';
import { describePlanDates } from '../../i18n/sleepText';
import AppText from '../common/AppText';
import Gradient from '../common/Gradient';
import IconButton from '../common/IconButton';

export default function PlanCard({ plan, nightCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Gradient style={styles.card}>
      <View style={styles.texts}>
        <AppText size="small" color="onGradient">
          {joinDetails([
            t(plan.active ? 'sleepTraining.currentPlan' : 'sleepTraining.endedPlan'),
            plan.syncStatus && t(`sync.marks.${plan.syncStatus}`),
          ])}
        </AppText>
        <AppText role="heading" size="heading" weight="bold" color="onGradient">
          {plan.method}
        </AppText>
        <AppText size="small" color="onGradient">
          {joinDetails([
            describePlanDates(plan),
            nightCount > 0 && t('sleepTraining.nightCount', { count: nightCount }),
          ])}
        </AppText>
      </View>
      <IconButton
        icon="pencil-outline"
        color="onGradient"
        label={t('sleepTraining.planForm.editTitle')}
        onPress={() =>
          navigation.navigate('SleepPlanForm', { childId: plan.childId, planId: plan.id })
        }
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADII.card,
  },
  texts: { flex: 1, gap: SPACING.xs / 2 },
});
