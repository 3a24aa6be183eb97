import { useTranslation } from 'react-i18next';
import DepartureLayout from '../../../components/settings/DepartureLayout';
import { useMembers } from '../../../hooks/useFamily';
import { deleteAccount } from '../../../services/accountService';

const OWN_DATA = [
  { key: 'accountDeleted', icon: 'account-remove-outline', tone: 'danger' },
  { key: 'recordsDeleted', icon: 'text-box-remove-outline', tone: 'danger' },
];

const CONSEQUENCES = {
  withPartner: [...OWN_DATA, { key: 'sharedKept', icon: 'account-heart-outline', tone: 'success' }],
  lastMember: [
    ...OWN_DATA,
    { key: 'familyDeleted', icon: 'delete-forever-outline', tone: 'danger' },
  ],
  noFamily: OWN_DATA,
};

const VARIANTS_BY_MEMBER_COUNT = ['noFamily', 'lastMember', 'withPartner'];

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { members, partner } = useMembers();
  const partnerName = partner?.displayName;
  const variant = VARIANTS_BY_MEMBER_COUNT[members.length];
  const paragraphs = [t('account.delete.message'), t(`account.delete.${variant}`, { partnerName })];

  return (
    <DepartureLayout
      title={t('account.delete.title')}
      consequences={CONSEQUENCES[variant]}
      partnerName={partnerName}
      dialog={{
        title: t('account.delete.dialogTitle'),
        message: paragraphs.join('\n\n'),
        confirmLabel: t('account.delete.confirm'),
      }}
      onConfirm={() => deleteAccount({ isLastMember: variant === 'lastMember' })}
    />
  );
}
