import NoChildState from './NoChildState';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';

export default function NoChildScreen({ title }) {
  return (
    <Screen header={<ScreenHeader hasBackButton title={title} />}>
      <NoChildState />
    </Screen>
  );
}
