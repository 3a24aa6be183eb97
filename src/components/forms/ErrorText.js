import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../common/AppText';

/** An error in a form. A screen reader speaks `message` when it appears. */
export default function ErrorText({ message, ...textProps }) {
  useAnnouncement(message);

  return (
    <AppText role="alert" size="small" weight="medium" color="danger" {...textProps}>
      {message}
    </AppText>
  );
}
