import { getCreditedUserId } from '../../../functions/src/domain/points';
import { getLogSubject } from '../../../functions/src/domain/subjects';
import { useMembers } from '../../hooks/useFamily';
import ThankButton from './ThankButton';

/** The Thank button of a care event or chore log, when the partner did that work. */
export default function LogThankButton({ log, variant }) {
  const { partner } = useMembers();
  if (getCreditedUserId(log) !== partner?.id) {
    return null;
  }
  return <ThankButton refId={log.id} subject={getLogSubject(log)} variant={variant} />;
}
