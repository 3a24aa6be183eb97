import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import InfoRow from '../../../components/settings/InfoRow';
import cautionFoods from '../../../data/cautionFoods.json';
import growthCurve from '../../../data/growthCurve.json';
import vaccineSchedule from '../../../data/vaccineSchedule.json';
import { formatDate } from '../../../i18n/formatters';

const SOURCES = [
  { key: 'growth', icon: 'chart-bell-curve-cumulative', tone: 'breast' },
  { key: 'vaccines', icon: 'needle', tone: 'primary' },
  { key: 'foods', icon: 'food-apple-outline', tone: 'food' },
];

export default function DataSourcesScreen() {
  const { t } = useTranslation();
  const tableValues = {
    growthSource: growthCurve.source,
    vaccineMonth: formatDate(`${vaccineSchedule.asOf}-01`, 'month'),
    foodDate: formatDate(cautionFoods.asOf, 'long'),
  };

  return (
    <Screen header={<ScreenHeader title={t('settings.sources.title')} hasBackButton />}>
      {SOURCES.map(({ key, icon, tone }) => (
        <InfoRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`settings.sources.${key}.title`)}
          text={t(`settings.sources.${key}.text`, tableValues)}
        />
      ))}
      <Banner tone="warning" icon="information-outline" message={t('settings.sources.limits')} />
    </Screen>
  );
}
