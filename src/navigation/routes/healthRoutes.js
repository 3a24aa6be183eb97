import VaccineReminderWatcher from '../../components/health/VaccineReminderWatcher';
import GrowthEntrySheet from '../../screens/main/health/GrowthEntrySheet';
import HealthReportSheet from '../../screens/main/health/HealthReportSheet';
import HealthScreen from '../../screens/main/health/HealthScreen';
import IllnessEntrySheet from '../../screens/main/health/IllnessEntrySheet';
import IllnessEpisodeScreen from '../../screens/main/health/IllnessEpisodeScreen';
import VaccineDoseSheet from '../../screens/main/health/VaccineDoseSheet';
import VaccineSelectionSheet from '../../screens/main/health/VaccineSelectionSheet';
import VaccineSeriesSheet from '../../screens/main/health/VaccineSeriesSheet';
import VaccineVisitSheet from '../../screens/main/health/VaccineVisitSheet';

export default {
  tabs: [{ name: 'Health', titleKey: 'health.title', icon: 'heart', component: HealthScreen }],
  screens: { IllnessEpisode: IllnessEpisodeScreen },
  sheets: {
    GrowthEntry: GrowthEntrySheet,
    VaccineVisit: VaccineVisitSheet,
    VaccineSeries: VaccineSeriesSheet,
    VaccineDose: VaccineDoseSheet,
    VaccineSelection: VaccineSelectionSheet,
    IllnessEntry: IllnessEntrySheet,
    HealthReport: HealthReportSheet,
  },
  watchers: [VaccineReminderWatcher],
};
