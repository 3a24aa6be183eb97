import ThankYouWatcher from '../../components/thanks/ThankYouWatcher';
import { REWARD_STYLE, THANK_YOU_STYLE } from '../../i18n/balanceText';
import BalanceScreen from '../../screens/main/balance/BalanceScreen';
import TeamPowerSheet from '../../screens/main/balance/TeamPowerSheet';
import ChoreLogSheet from '../../screens/main/chores/ChoreLogSheet';
import ChoresScreen from '../../screens/main/chores/ChoresScreen';
import ChoreTypeSheet from '../../screens/main/chores/ChoreTypeSheet';
import ChoreTypesScreen from '../../screens/main/chores/ChoreTypesScreen';
import PointsScreen from '../../screens/main/points/PointsScreen';
import RewardSheet from '../../screens/main/points/RewardSheet';
import ThankYouSheet from '../../screens/main/thanks/ThankYouSheet';
import ThankYousScreen from '../../screens/main/thanks/ThankYousScreen';

export default {
  tabs: [
    { name: 'Chores', titleKey: 'chores.title', icon: 'basket', component: ChoresScreen },
    { name: 'Balance', titleKey: 'balance.title', icon: 'pie-chart', component: BalanceScreen },
  ],
  screens: { ChoreTypes: ChoreTypesScreen, Points: PointsScreen, ThankYous: ThankYousScreen },
  sheets: {
    ChoreLog: ChoreLogSheet,
    ChoreType: ChoreTypeSheet,
    TeamPower: TeamPowerSheet,
    ThankYou: ThankYouSheet,
    Reward: RewardSheet,
  },
  moreLinks: [
    { routeName: 'Points', titleKey: 'points.title', detailKey: 'points.detail', ...REWARD_STYLE },
    {
      routeName: 'ThankYous',
      titleKey: 'thanks.title',
      detailKey: 'thanks.detail',
      ...THANK_YOU_STYLE,
    },
  ],
  watchers: [ThankYouWatcher],
};
