import { useTranslation } from 'react-i18next';
import DepartureLayout from '../../../components/settings/DepartureLayout';
import { useMembers } from '../../../hooks/useFamily';
import { leaveFamily } from '../../../services/familyService';

const CONSEQUENCES = {
  withPartner: [
    { key: 'accessEnds', icon: 'lock-outline', tone: 'danger' },
    { key: 'recordsKept', icon: 'account-heart-outline', tone: 'success' },
    { key: 'codeReplaced', icon: 'autorenew' },
  ],
  lastMember: [
    { key: 'familyDeleted', icon: 'delete-forever-outline', tone: 'danger' },
    { key: 'accountKept', icon: 'account-check-outline', tone: 'success' },
  ],
};

export default function LeaveFamilyScreen() {
  const { t } = useTranslation();
  const { partner } = useMembers();
  const partnerName = partner?.displayName;
  const variant = partner ? 'withPartner' : 'lastMember';

  return (
    <DepartureLayout
      title={t('account.leave.title')}
      consequences={CONSEQUENCES[variant]}
      partnerName={partnerName}
      dialog={{
        title: t(`account.leave.${variant}.title`),
        message: t(`account.leave.${variant}.message`, { partnerName }),
        confirmLabel: t(`account.leave.${variant}.confirm`),
      }}
      onConfirm={() => leaveFamily({ isLastMember: !partner })}
    />
  );
}
