import MoreScreen from '../../screens/main/more/MoreScreen';
import balanceRoutes from './balanceRoutes';
import careRoutes from './careRoutes';
import healthRoutes from './healthRoutes';
import historyRoutes from './historyRoutes';
import memoryRoutes from './memoryRoutes';
import settingsRoutes from './settingsRoutes';
import sleepRoutes from './sleepRoutes';
import transferRoutes from './transferRoutes';

/**
 * Each feature declares any of:
 * - `tabs`: `[{ name, titleKey, icon, component }]`, with an Ionicons name
 * - `screens` and `sheets`: route name to component
 * - `moreLinks`: `[{ routeName, titleKey, detailKey, icon, tone }]` for the More tab
 * - `watchers`: components that render nothing and stay mounted while a family is open
 */
const FEATURES = [
  careRoutes,
  historyRoutes,
  sleepRoutes,
  memoryRoutes,
  balanceRoutes,
  healthRoutes,
  transferRoutes,
  settingsRoutes,
];

const collectEntries = (name) => FEATURES.flatMap((feature) => feature[name] ?? []);

function MoreTab() {
  return <MoreScreen links={collectEntries('moreLinks')} />;
}

export const TABS = [
  ...collectEntries('tabs'),
  { name: 'More', titleKey: 'more.title', icon: 'grid', component: MoreTab },
];
export const SCREENS = Object.assign({}, ...collectEntries('screens'));
export const SHEETS = Object.assign({}, ...collectEntries('sheets'));
export const WATCHERS = collectEntries('watchers');
