import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../../../functions/src/domain/limits';
import Chip from '../../../components/common/Chip';
import ChipRow from '../../../components/common/ChipRow';
import MissingRecordSheet from '../../../components/common/MissingRecordSheet';
import FormSheet from '../../../components/forms/FormSheet';
import TextField from '../../../components/forms/TextField';
import { useChoreTypes } from '../../../hooks/useChoreTypes';
import { useMembers, useParentLookup } from '../../../hooks/useFamily';
import { useRecord } from '../../../hooks/useRecords';
import { getSubjectAppearance, THANK_YOU_STYLE } from '../../../i18n/balanceText';
import { playLogFeedback } from '../../../services/hapticsService';
import {
  createThankYou,
  deleteThankYou,
  updateThankYouNote,
} from '../../../services/thankYouService';
import { showToast } from '../../../services/toastService';

const SUGGESTION_KEYS = ['help', 'rest', 'always'];

function ThankYouForm({ thankYou, ...sheetProps }) {
  const { t } = useTranslation();
  const { name } = useParentLookup()(thankYou.toId);
  const subject = getSubjectAppearance(thankYou.subject, useChoreTypes());
  const form = useForm({ defaultValues: { note: thankYou.note } });

  function appendToNote(text) {
    const note = [form.getValues('note').trim(), text].filter(Boolean).join(' ');
    form.setValue('note', note, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      form={form}
      {...THANK_YOU_STYLE}
      title={t('thanks.thank', { name })}
      subtitle={subject && t('thanks.subject', { subject: subject.title })}
      {...sheetProps}
    >
      <TextField
        control={form.control}
        name="note"
        label={t('thanks.note')}
        placeholder={t('thanks.notePlaceholder')}
        maxLength={MAX_LENGTHS.thankYouNote}
        multiline
      />
      <ChipRow>
        {SUGGESTION_KEYS.map((key) => t(`thanks.suggestions.${key}`)).map((text) => (
          <Chip key={text} label={text} isRepeatable={false} onPress={() => appendToNote(text)} />
        ))}
      </ChipRow>
    </FormSheet>
  );
}

/** Edits the sent `thankYouId`, or sends a new one, for the optional `refId` and `subject`. */
export default function ThankYouSheet({ route }) {
  const { t } = useTranslation();
  const { thankYouId, refId, subject } = route.params ?? {};
  const [partner] = useState(useMembers().partner);
  const [sentThankYou] = useState(useRecord('thankYous', thankYouId));

  function sendThankYou({ note }) {
    const thankYou = createThankYou({ toId: partner.id, note, refId, subject });
    playLogFeedback();
    showToast({
      message: t('thanks.sent', { recipient: partner.displayName }),
      actions: [{ label: t('common.undo'), onPress: () => deleteThankYou(thankYou) }],
    });
  }

  if (sentThankYou) {
    return (
      <ThankYouForm
        thankYou={sentThankYou}
        onSubmit={({ note }) => updateThankYouNote(sentThankYou, note)}
        onDelete={() => deleteThankYou(sentThankYou)}
      />
    );
  }
  if (thankYouId || !partner) {
    return <MissingRecordSheet />;
  }
  return (
    <ThankYouForm
      thankYou={{ toId: partner.id, subject, note: '' }}
      submitLabel={t('thanks.send')}
      onSubmit={sendThankYou}
    />
  );
}
