import { useNavigation } from '@react-navigation/native';
import ListRow from '../common/ListRow';

/** A ListRow that opens `routeName`. */
export default function SettingsLink({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow hasChevron onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}
