import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../../../functions/src/domain/limits';
import FormSheet from '../../../components/forms/FormSheet';
import TextField from '../../../components/forms/TextField';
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
      <TextField
        control={form.control}
        name="displayName"
        label={t('onboarding.displayName')}
        hint={t('onboarding.displayNameHint')}
        maxLength={MAX_LENGTHS.name}
        isRequired
        autoCapitalize="words"
      />
      <ColourField control={form.control} name="colour" />
    </FormSheet>
  );
}
