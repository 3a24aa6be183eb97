import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  applyChange,
  NOW,
  openRoute,
  pickDate,
  press,
  typeText,
} from '../../../../../test/support/renderApp';
import { queryTimelineRows, renderCareEvents } from '../../../../../test/support/renderCareEvents';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../../constants/time';

const EVENT_ID = 'careEvents-0';
const START_AT = NOW - HOUR_MS;

async function openEvent(values, options) {
  const app = await renderCareEvents([{ startAt: START_AT, ...values }], options);
  await openRoute('CareEvent', { eventId: EVENT_ID });
  return { ...app, getSavedEvent: () => app.server.find('careEvents', EVENT_ID) };
}

const getSaveButton = (name = 'Save') => screen.getByRole('button', { name });

describe('editing', () => {
  test('a saved edit reaches the server and the timeline', async () => {
    const { getSavedEvent } = await openEvent({ type: 'bottle' });
    await typeText('Amount', '１４０');
    await press('−15 min');
    await typeText('Note', ' <b>37.5</b> & =1+1 ');
    await press('Save');
    expect(getSavedEvent()).toMatchObject({
      amountMl: 140,
      startAt: START_AT - 15 * MINUTE_MS,
      note: '<b>37.5</b> & =1+1',
    });
    expect(screen.getByText('140 ml · <b>37.5</b> & =1+1')).toBeOnTheScreen();
  });

  test('a play event with an end keeps its duration when its time changes', async () => {
    const { getSavedEvent } = await openEvent({ type: 'play', endAt: START_AT + 20 * MINUTE_MS });
    await press('−30 min');
    await press('Save');
    expect(getSavedEvent().endAt).toBe(START_AT - 10 * MINUTE_MS);
  });

  test('an edit keeps a field that changed elsewhere while the form was open', async () => {
    const { server, getSavedEvent } = await openEvent({ type: 'diaper' });
    await applyChange(() => server.update('careEvents', EVENT_ID, { note: 'From the tablet' }));
    await press('Wet', 'radio');
    await press('Save');
    expect(getSavedEvent()).toMatchObject({ diaper: 'wet', note: 'From the tablet' });
  });

  test('an end that was set by mistake can be cleared from a running sleep', async () => {
    const { getSavedEvent } = await openEvent({ type: 'sleep' });
    await pickDate('Woke up', '2025-06-10T13:00');
    await press('Still asleep');
    expect(screen.getByRole('button', { name: 'Woke up: Still asleep' })).toBeCollapsed();
    await typeText('Note', 'In the stroller');
    await press('Save');
    expect(getSavedEvent()).toMatchObject({ endAt: null, note: 'In the stroller' });
  });

  test('an offline edit shows as pending', async () => {
    const { setEnvironment } = await openEvent({ type: 'diaper' });
    await setEnvironment({ isConnected: false });
    await press('Dirty', 'radio');
    await press('Save');
    expect(queryTimelineRows()[0]).toHaveTextContent(/Dirty.*Pending/);
  });
});

describe('deleting', () => {
  test('a confirmed deletion removes the record', async () => {
    const { getSavedEvent } = await openEvent({ type: 'bath' });
    await press('Delete');
    await applyChange(() =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)),
    );
    expect(getSavedEvent().deleted).toBe(true);
    expect(queryTimelineRows()).toHaveLength(0);
  });

  test('a cancelled deletion keeps the record', async () => {
    const { getSavedEvent } = await openEvent({ type: 'bath' });
    await press('Delete');
    await press('Cancel');
    expect(getSavedEvent().deleted).toBe(false);
  });

  test('a deleted record opens as missing', async () => {
    await openEvent({ type: 'bath', deleted: true });
    expect(screen.getByText('This record has been deleted.')).toBeOnTheScreen();
  });
});

describe('bad input', () => {
  test.each(['0', '1001', '12.5', '-5', 'abc'])('amount %s is refused and kept', async (text) => {
    const { getSavedEvent } = await openEvent({ type: 'bottle' });
    await typeText('Amount', text);
    await press('Save');
    expect(screen.getByText('Amount must be a whole number from 1 to 1,000 ml.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
    expect(getSavedEvent().amountMl).toBeNull();
  });

  test.each([
    ['Fell asleep', '2025-06-11T09:00', 'Fell asleep can’t be in the future.'],
    ['Woke up', '2025-06-10T09:00', 'The end must come after the start.'],
    ['Fell asleep', '2025-06-08T09:00', 'A sleep can last up to 24 hours. Check the dates.'],
  ])('%s at %s is refused', async (label, localTime, message) => {
    const { getSavedEvent } = await openEvent({ type: 'sleep', endAt: NOW });
    await pickDate(label, localTime);
    await press('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getSavedEvent()).toMatchObject({ startAt: START_AT, endAt: NOW });
  });

  test("correcting a sleep's start removes the error of its end", async () => {
    await openEvent({ type: 'sleep', endAt: NOW });
    await pickDate('Woke up', '2025-06-10T09:00');
    await press('Save');
    await pickDate('Fell asleep', '2025-06-10T08:00');
    expect(screen.queryByText('The end must come after the start.')).toBeNull();
  });

  test('a note over 1,000 characters is refused', async () => {
    await openEvent({ type: 'bath' });
    await typeText('Note', 'a'.repeat(1001));
    await press('Save');
    expect(screen.getByText('Note can have up to 1000 characters. It has 1001.')).toBeOnTheScreen();
  });
});

describe('unsaved input', () => {
  test('an unchanged form closes without a question', async () => {
    await openEvent({ type: 'breast' });
    await press('Close');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('Keep editing keeps the typed text', async () => {
    await openEvent({ type: 'bath' });
    await typeText('Note', 'Splashed');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Splashed');
  });

  test('the question hides the keyboard', async () => {
    await openEvent({ type: 'bath' });
    await typeText('Note', 'Splashed');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await press('Close');
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('Discard closes the form without saving', async () => {
    const { getSavedEvent } = await openEvent({ type: 'bath' });
    await typeText('Note', 'Splashed');
    await press('Close');
    await press('Discard');
    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(getSavedEvent().note).toBe('');
  });
});

test("the partner's record is read-only", async () => {
  await renderCareEvents(({ kenId }) => [
    { type: 'bottle', amountMl: 120, loggerId: kenId, startAt: START_AT },
  ]);
  await openRoute('CareEvent', { eventId: EVENT_ID });
  expect(screen.getByText('Logged by Ken')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Save|Delete)$/ })).toBeNull();
});

describe('allergy alert', () => {
  const child = { solidsStarted: true, allergens: ['egg'] };

  test.each([
    ['en', 'Foods', 'Egg porridge', 'Egg is on Hana’s allergy list', 'I’ve read this', 'Save'],
    ['ja', '食べたもの', 'たまごがゆ', /はHanaのアレルギー食品です/, '確認しました', '保存'],
  ])(
    'in %s it must be acknowledged before saving',
    async (language, fieldLabel, food, title, checkboxLabel, saveLabel) => {
      const options = { child, preferences: { language } };
      const { getSavedEvent } = await openEvent({ type: 'food' }, options);
      await typeText(fieldLabel, food);
      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(getSaveButton(saveLabel)).toBeDisabled();
      await press(checkboxLabel, 'checkbox');
      await press(saveLabel);
      expect(getSavedEvent().foods).toEqual([food]);
    },
  );

  test('the footer says why Save is disabled until the acknowledgement', async () => {
    const reason = 'To save, read the red alert and check its box.';
    await openEvent({ type: 'food', foods: ['Egg porridge'] }, { child });
    expect(screen.getByText(reason)).toBeOnTheScreen();
    await press('I’ve read this', 'checkbox');
    expect(screen.queryByText(reason)).toBeNull();
  });

  test('a food added after the acknowledgement needs a new one', async () => {
    await openEvent({ type: 'food', foods: ['Egg porridge'] }, { child });
    await press('I’ve read this', 'checkbox');
    await typeText('Foods', 'Yogurt');
    expect(screen.getByRole('checkbox', { name: 'I’ve read this' })).not.toBeChecked();
    expect(getSaveButton()).toBeDisabled();
  });

  test('removing the food removes the alert', async () => {
    await openEvent({ type: 'food', foods: ['Egg porridge', 'Carrot'] }, { child });
    await press('Remove Egg porridge');
    expect(screen.queryByText('Egg is on Hana’s allergy list')).toBeNull();
    expect(getSaveButton()).toBeEnabled();
  });
});

describe('recent foods', () => {
  async function openMeal(options) {
    const app = await renderCareEvents(
      [
        { type: 'food', startAt: START_AT, foods: ['carrot'] },
        { type: 'food', startAt: NOW - DAY_MS, foods: ['Carrot', 'Pumpkin', 'Omelette'] },
        { type: 'food', startAt: NOW - DAY_MS, foods: ['Rice'], childId: 'sora' },
      ],
      options,
    );
    await openRoute('CareEvent', { eventId: EVENT_ID });
    return app;
  }

  test("the chips leave out the meal's own foods and those of another child", async () => {
    await openMeal();
    expect(screen.getByLabelText('Recent foods')).toHaveTextContent('Recent foodsPumpkinOmelette');
  });

  test('a chip adds its food and keeps the typed text', async () => {
    const { server } = await openMeal();
    await typeText('Foods', 'Spinach');
    await press('Pumpkin');
    await press('Save');
    expect(server.find('careEvents', EVENT_ID).foods).toEqual(['carrot', 'Pumpkin', 'Spinach']);
  });

  test('a chip raises the allergy alert', async () => {
    await openMeal({ child: { allergens: ['egg'] } });
    await press('Omelette');
    expect(getSaveButton()).toBeDisabled();
  });
});
