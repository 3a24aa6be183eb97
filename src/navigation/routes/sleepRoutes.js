import SleepAnalysisSheet from '../../screens/main/sleep/SleepAnalysisSheet';
import SleepEndSheet from '../../screens/main/sleep/SleepEndSheet';
import SleepPlanFormSheet from '../../screens/main/sleep/SleepPlanFormSheet';
import SleepPlanScreen from '../../screens/main/sleep/SleepPlanScreen';
import SleepTrainingScreen from '../../screens/main/sleep/SleepTrainingScreen';
import TrainingNightFormSheet from '../../screens/main/sleep/TrainingNightFormSheet';
import TrainingNightSheet from '../../screens/main/sleep/TrainingNightSheet';

export default {
  screens: { SleepTraining: SleepTrainingScreen, SleepPlan: SleepPlanScreen },
  sheets: {
    SleepEnd: SleepEndSheet,
    SleepPlanForm: SleepPlanFormSheet,
    SleepAnalysis: SleepAnalysisSheet,
    TrainingNight: TrainingNightSheet,
    TrainingNightForm: TrainingNightFormSheet,
  },
  moreLinks: [
    {
      routeName: 'SleepTraining',
      titleKey: 'sleepTraining.title',
      detailKey: 'sleepTraining.linkDetail',
      icon: 'bed-outline',
      tone: 'sleep',
    },
  ],
};
