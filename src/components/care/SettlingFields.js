import { useTranslation } from 'react-i18next';
import { RANGES } from '../../../functions/src/domain/limits';
import { SETTLE_DIFFICULTIES } from '../../../functions/src/domain/sleepStop';
import ChoiceField from '../forms/ChoiceField';
import NumberField from '../forms/NumberField';

const DIFFICULTY_ICONS = {
  easy: 'emoticon-happy-outline',
  normal: 'emoticon-neutral-outline',
  hard: 'emoticon-cry-outline',
};

export default function SettlingFields({ control }) {
  const { t } = useTranslation();

  return (
    <>
      <NumberField
        control={control}
        name="settleMin"
        label={t('care.fields.settleMin')}
        unit={t('format.minuteUnit')}
        range={RANGES.settleMin}
        step={5}
        presets={[5, 15, 30, 60]}
      />
      <ChoiceField
        control={control}
        name="difficulty"
        label={t('care.fields.difficulty')}
        options={SETTLE_DIFFICULTIES.map((value) => ({
          value,
          label: t(`care.difficulties.${value}`),
          icon: DIFFICULTY_ICONS[value],
        }))}
      />
    </>
  );
}
