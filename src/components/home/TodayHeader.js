import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDailyCareTotals } from '../../hooks/useDailyCareTotals';
import { describeCareTotals } from '../../i18n/careText';
import AppText from '../common/AppText';
import SectionHeader from '../common/SectionHeader';

function TotalsText({ childId, date }) {
  // describeCareTotals reads the current language.
  useTranslation();
  const [{ totals }] = useDailyCareTotals(childId, date, 1).days;
  const text = describeCareTotals(totals);

  return text ? (
    <AppText size="small" color="textMuted" style={styles.totals}>
      {text}
    </AppText>
  ) : null;
}

/** The heading of Home's timeline, with a child's totals for `today`. */
export default function TodayHeader({ childId, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <SectionHeader
        title={t('common.today')}
        action={{ label: t('home.history'), onPress: () => navigation.navigate('History') }}
      />
      <TotalsText childId={childId} date={today} />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { marginTop: -SPACING.sm, pointerEvents: 'none' },
});
