import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BalanceReport from '../../../components/balance/BalanceReport';
import PeriodSelector from '../../../components/balance/PeriodSelector';
import Banner from '../../../components/common/Banner';
import OfflineBanner from '../../../components/common/OfflineBanner';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import UnreadThankYouBanner from '../../../components/thanks/UnreadThankYouBanner';
import { useToday } from '../../../hooks/useClock';
import { useMembers, useUid } from '../../../hooks/useFamily';
import { useIsTabVisible } from '../../../hooks/useIsTabVisible';
import { usePointBalance } from '../../../hooks/usePoints';
import {
  formatPeriodDates,
  formatPeriodName,
  formatPoints,
  REWARD_STYLE,
} from '../../../i18n/balanceText';
import { getPeriodRange } from '../../../utils/balancePeriods';
import { toInstant } from '../../../utils/dates';

function BalanceContent({ navigation, period, onPeriodChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const { partner } = useMembers();
  const points = formatPoints(usePointBalance(useUid()).points);
  const range = getPeriodRange(period, toInstant(today));

  const header = (
    <ScreenHeader
      title={t('balance.title')}
      subtitle={formatPeriodDates(range)}
      action={{
        icon: REWARD_STYLE.icon,
        label: points,
        'aria-label': `${t('points.title')}, ${points}`,
        onPress: () => navigation.navigate('Points'),
      }}
    />
  );

  return (
    <Screen header={header}>
      <UnreadThankYouBanner />
      {partner ? (
        <OfflineBanner message={t('balance.offline', { name: partner.displayName })} />
      ) : (
        <Banner
          icon="account-plus-outline"
          message={t('balance.noPartner')}
          action={{ label: t('balance.invite'), onPress: () => navigation.navigate('Invitation') }}
        />
      )}
      <PeriodSelector
        period={period}
        name={formatPeriodName(period, range, today)}
        onChange={onPeriodChange}
      />
      <BalanceReport period={period} range={range} />
    </Screen>
  );
}

export default function BalanceScreen({ navigation }) {
  const [period, setPeriod] = useState({ unit: 'day', offset: 0 });
  const isVisible = useIsTabVisible();

  return (
    isVisible && (
      <BalanceContent navigation={navigation} period={period} onPeriodChange={setPeriod} />
    )
  );
}
