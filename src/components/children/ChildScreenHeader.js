import ChildSwitcher from './ChildSwitcher';
import ScreenHeader from '../common/ScreenHeader';

export default function ChildScreenHeader({ child, ...headerProps }) {
  return <ScreenHeader hasBackButton subtitle={<ChildSwitcher child={child} />} {...headerProps} />;
}
