import { useController } from 'react-hook-form';
import SwitchRow from '../common/SwitchRow';

export default function SwitchField({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
