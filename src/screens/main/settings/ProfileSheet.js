import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DisplayNameField from '../../../components/family/DisplayNameField';
import FormSheet from '../../../components/forms/FormSheet';
import ColourField from '../../../components/settings/ColourField';
import { useMembers } from '../../../hooks/useFamily';
import { updateProfile } from '../../../services/accountService';

export default function ProfileSheet() {
  const { t } = useTranslation();
  // Edits are computed against the version that the form opened with.
  const [user] = useState(useMembers().me);
  const form = useForm({ defaultValues: { displayName: user.displayName, colour: user.colour } });

  return (
    <FormSheet
      form={form}
      icon="account-outline"
      title={t('settings.profile.title')}
      onSubmit={(values) => updateProfile(user, values)}
    >
      <DisplayNameField control={form.control} />
      <ColourField control={form.control} name="colour" />
    </FormSheet>
  );
}
