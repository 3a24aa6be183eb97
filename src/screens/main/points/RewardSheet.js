import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS, RANGES } from '../../../../functions/src/domain/limits';
import DetailList from '../../../components/common/DetailList';
import MissingRecordSheet from '../../../components/common/MissingRecordSheet';
import Sheet from '../../../components/common/Sheet';
import FormSheet from '../../../components/forms/FormSheet';
import NumberField from '../../../components/forms/NumberField';
import TextField from '../../../components/forms/TextField';
import { useParentLookup, useUid } from '../../../hooks/useFamily';
import { useRecord } from '../../../hooks/useRecords';
import { formatPoints, REWARD_STYLE } from '../../../i18n/balanceText';
import { createReward, deleteReward, updateReward } from '../../../services/rewardService';

const NEW_REWARD = { title: '', cost: 500 };
const PRESET_COSTS = [100, 500, 1000, 3000];

function RewardForm({ reward }) {
  const { t } = useTranslation();
  const { title, cost } = reward ?? NEW_REWARD;
  const form = useForm({ defaultValues: { title, cost } });

  return (
    <FormSheet
      form={form}
      {...REWARD_STYLE}
      title={t(reward ? 'rewards.edit' : 'rewards.add')}
      subtitle={t('rewards.shared')}
      onSubmit={(values) => (reward ? updateReward(reward, values) : createReward(values))}
      onDelete={reward && (() => deleteReward(reward))}
      deletion={{ title: t('rewards.deleteTitle', { title }), message: t('rewards.deleteMessage') }}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('rewards.fields.title')}
        placeholder={t('rewards.titlePlaceholder')}
        maxLength={MAX_LENGTHS.title}
        isRequired
      />
      <NumberField
        control={form.control}
        name="cost"
        label={t('rewards.fields.cost')}
        unit={t('points.unit')}
        range={RANGES.rewardCost}
        step={50}
        presets={PRESET_COSTS}
        isRequired
      />
    </FormSheet>
  );
}

function RewardDetail({ reward }) {
  const { t } = useTranslation();
  const { name } = useParentLookup()(reward.createdBy);
  const items = [{ label: t('rewards.fields.cost'), value: formatPoints(reward.cost) }];

  return (
    <Sheet {...REWARD_STYLE} title={reward.title} subtitle={t('rewards.addedBy', { name })}>
      <DetailList items={items} />
    </Sheet>
  );
}

/** Opens a new reward or the signed-in parent's for editing, and the partner's read-only. */
export default function RewardSheet({ route }) {
  const uid = useUid();
  const rewardId = route.params?.rewardId;
  const reward = useRecord('rewards', rewardId);
  // Edits are computed against the version that the form opened with.
  const [openedReward] = useState(reward);

  if (!rewardId || openedReward?.createdBy === uid) {
    return <RewardForm reward={openedReward} />;
  }
  return reward ? <RewardDetail reward={reward} /> : <MissingRecordSheet />;
}
