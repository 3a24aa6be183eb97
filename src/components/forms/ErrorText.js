import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../common/AppText';

/** An error in a form. A screen reader speaks `message` unless `isSilent`. */
export default function ErrorText({ message, isSilent = false, ...textProps }) {
  useAnnouncement(isSilent ? null : message);

  return (
    <AppText role="alert" size="small" weight="medium" color="danger" {...textProps}>
      {message}
    </AppText>
  );
}
