import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../../functions/src/domain/limits';
import TextField from '../forms/TextField';

export default function DisplayNameField({ control }) {
  const { t } = useTranslation();

  return (
    <TextField
      control={control}
      name="displayName"
      label={t('onboarding.displayName')}
      hint={t('onboarding.displayNameHint')}
      maxLength={MAX_LENGTHS.name}
      isRequired
      autoCapitalize="words"
      autoComplete="given-name"
    />
  );
}
