import { screen } from '@testing-library/react-native';
import { buildCareEvent } from '../../../../../test/support/factories';
import { buildIllnessEntry, buildMedicineDose } from '../../../../../test/support/healthFactories';
import { NOW, pickDate, press, typeText } from '../../../../../test/support/renderApp';
import { getRows, renderHealth } from '../../../../../test/support/renderHealth';
import { DAY_MS, HOUR_MS } from '../../../../constants/time';

const OLD_INSTANT = NOW - 100 * DAY_MS;

const renderIllness = (illnessEntries = []) =>
  renderHealth('illness', { records: { illnessEntries } });

async function openForm() {
  const app = await renderIllness();
  await press('Add temperature or symptoms');
  return app;
}

describe('the section', () => {
  test('without recent records it shows the empty state', async () => {
    await renderIllness();
    expect(screen.getByText('Nothing in the last 30 days')).toBeOnTheScreen();
  });

  test('the chart opens on the range of the latest episode', async () => {
    await renderIllness([buildIllnessEntry(NOW - 4 * DAY_MS, { tempC: 38.5 })]);
    expect(
      screen.getByRole('img', { name: 'Temperature chart, 4 Jun – 10 Jun 2025' }),
    ).toBeOnTheScreen();
  });

  test('it lists the child’s medicine doses and no other care', async () => {
    const records = ({ kenId: loggerId }) => ({
      careEvents: [
        buildMedicineDose(NOW - DAY_MS, { loggerId }),
        buildMedicineDose(NOW - DAY_MS, { loggerId, childId: 'sora' }),
        buildCareEvent({ type: 'bath', startAt: NOW - DAY_MS, loggerId }),
      ],
    });
    await renderHealth('illness', { records });
    expect(getRows('care-event')).toHaveLength(1);
    expect(getRows('care-event')[0]).toHaveTextContent(/Cold syrup · 2 ml/);
  });

  test('medicine can be logged beside an entry', async () => {
    await renderIllness([buildIllnessEntry(NOW - HOUR_MS, { tempC: 38.5 })]);
    await press('Log medicine');
    await typeText('Medicine name', 'Cold syrup');
    await press('Save');
    expect(getRows('care-event')[0]).toHaveTextContent(/Cold syrup/);
  });

  test('an imported entry with only a note shows it as typed', async () => {
    const note = '<b>37.5</b> & =1+1';
    await renderIllness([buildIllnessEntry(NOW - HOUR_MS, { note, importId: 'import' })]);
    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test('an earlier episode opens with its chart and medicine', async () => {
    const records = ({ mioId }) => ({
      illnessEntries: [
        buildIllnessEntry(OLD_INSTANT, { tempC: 39.2, symptoms: ['vomiting'] }),
        buildIllnessEntry(OLD_INSTANT + DAY_MS, { tempC: 37 }),
      ],
      careEvents: [buildMedicineDose(OLD_INSTANT + HOUR_MS, { loggerId: mioId })],
    });
    await renderHealth('illness', { records });
    await press('Highest 39.2 °C · Vomiting');
    expect(screen.getByRole('img', { name: /^Temperature chart, 2 Mar/ })).toBeOnTheScreen();
    expect(getRows('illness-entry')).toHaveLength(2);
    expect(getRows('care-event')).toHaveLength(1);
  });
});

describe('the form', () => {
  test('saves the temperature, symptom keys, time and note', async () => {
    const { server } = await openForm();
    await typeText('Temperature', '３８，５');
    await press('Cough', 'checkbox');
    await press('Vomiting', 'checkbox');
    await pickDate('Time', '2025-06-09T23:30');
    await typeText('Note', ' After the bath ');
    await press('Save');
    expect(server.list('illnessEntries')).toMatchObject([
      buildIllnessEntry(Date.parse('2025-06-09T23:30+09:00'), {
        tempC: 38.5,
        symptoms: ['cough', 'vomiting'],
        note: 'After the bath',
      }),
    ]);
  });

  test('a temperature out of range gets the unit and range, and keeps the input', async () => {
    await openForm();
    await typeText('Temperature', '385');
    await press('Save');
    expect(screen.getByText('Temperature must be a number from 34 to 43 °C.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('385');
  });

  test('an empty entry is not saved', async () => {
    const { server } = await openForm();
    await typeText('Note', '  ');
    await press('Save');
    expect(screen.getByText('Enter a temperature, a symptom or a note.')).toBeOnTheScreen();
    expect(server.list('illnessEntries')).toEqual([]);
  });

  test('an unknown symptom shows as typed and survives an edit', async () => {
    const { server } = await renderIllness([buildIllnessEntry(NOW, { symptoms: ['ear: left'] })]);
    await press(/^ear: left/);
    await press('Rash', 'checkbox');
    await press('Save');
    expect(server.list('illnessEntries')[0].symptoms).toEqual(['ear: left', 'rash']);
  });
});
