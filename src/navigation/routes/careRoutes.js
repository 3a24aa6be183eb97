import SelectedChildWatcher from '../../components/children/SelectedChildWatcher';
import NewFamilyWatcher from '../../components/family/NewFamilyWatcher';
import SyncAlertWatcher from '../../components/sync/SyncAlertWatcher';
import CareEventSheet from '../../screens/main/care/CareEventSheet';
import MoreCareSheet from '../../screens/main/care/MoreCareSheet';
import NewCareEventSheet from '../../screens/main/care/NewCareEventSheet';
import NursingTimerSheet from '../../screens/main/care/NursingTimerSheet';
import SettlingSheet from '../../screens/main/care/SettlingSheet';
import ChildFormSheet from '../../screens/main/children/ChildFormSheet';
import ChildPickerSheet from '../../screens/main/children/ChildPickerSheet';
import HomeScreen from '../../screens/main/home/HomeScreen';
import SyncStatusSheet from '../../screens/main/sync/SyncStatusSheet';
import InvitationScreen from '../../screens/onboarding/InvitationScreen';

export default {
  tabs: [{ name: 'Home', titleKey: 'home.title', icon: 'home', component: HomeScreen }],
  screens: { Invitation: InvitationScreen },
  sheets: {
    CareEvent: CareEventSheet,
    MoreCare: MoreCareSheet,
    NewCareEvent: NewCareEventSheet,
    NursingTimer: NursingTimerSheet,
    Settling: SettlingSheet,
    ChildForm: ChildFormSheet,
    ChildPicker: ChildPickerSheet,
    SyncStatus: SyncStatusSheet,
  },
  watchers: [NewFamilyWatcher, SelectedChildWatcher, SyncAlertWatcher],
};
