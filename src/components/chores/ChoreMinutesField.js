import { useTranslation } from 'react-i18next';
import { RANGES } from '../../../functions/src/domain/limits';
import NumberField from '../forms/NumberField';

const PRESET_MINUTES = [10, 20, 30, 60];

export default function ChoreMinutesField(fieldProps) {
  const { t } = useTranslation();
  return (
    <NumberField
      unit={t('format.minuteUnit')}
      range={RANGES.choreMinutes}
      step={5}
      presets={PRESET_MINUTES}
      isRequired
      {...fieldProps}
    />
  );
}
