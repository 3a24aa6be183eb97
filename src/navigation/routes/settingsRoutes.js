import ChildSettingsScreen from '../../screens/main/settings/ChildSettingsScreen';
import DataSourcesScreen from '../../screens/main/settings/DataSourcesScreen';
import DeleteAccountScreen from '../../screens/main/settings/DeleteAccountScreen';
import HourlyRateSheet from '../../screens/main/settings/HourlyRateSheet';
import LeaveFamilyScreen from '../../screens/main/settings/LeaveFamilyScreen';
import PrivacyScreen from '../../screens/main/settings/PrivacyScreen';
import ProfileSheet from '../../screens/main/settings/ProfileSheet';
import SettingsScreen from '../../screens/main/settings/SettingsScreen';

export default {
  screens: {
    Settings: SettingsScreen,
    ChildSettings: ChildSettingsScreen,
    Privacy: PrivacyScreen,
    DataSources: DataSourcesScreen,
    LeaveFamily: LeaveFamilyScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  sheets: { ProfileSettings: ProfileSheet, HourlyRateSettings: HourlyRateSheet },
  moreLinks: [
    {
      routeName: 'Settings',
      titleKey: 'settings.title',
      detailKey: 'settings.detail',
      icon: 'cog-outline',
      tone: 'primary',
    },
  ],
};
