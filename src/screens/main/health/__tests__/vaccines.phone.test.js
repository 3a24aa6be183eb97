import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildVaccineRecord } from '../../../../../test/support/healthFactories';
import { advanceTime, jumpToTime, pickDate, press } from '../../../../../test/support/renderApp';
import { getRows, renderHealth } from '../../../../../test/support/renderHealth';

const FIRST_PCV_DOSE = buildVaccineRecord('pcv', 1, '2025-05-20');

const renderVaccines = (vaccineRecords = [], options) =>
  renderHealth('vaccines', { records: { vaccineRecords }, ...options });
const findRow = (name, title) => getRows(name).find((row) => within(row).queryByText(title));
const listSavedDoses = (server) =>
  server
    .list('vaccineRecords')
    .filter(({ deleted }) => !deleted)
    .map(({ vaccineCode, doseNo, date }) => `${vaccineCode} ${doseNo} ${date}`);

describe('the lists', () => {
  test('doses are sorted into overdue, upcoming, expired and given', async () => {
    await renderVaccines([FIRST_PCV_DOSE]);
    expect(findRow('overdue-dose', /^Hepatitis B/)).toHaveTextContent(
      /Due 4 Apr 2025.*67 days ago/,
    );
    expect(findRow('upcoming-dose', /^Pneumococcal/)).toHaveTextContent(
      /dose 2.*17 Jun 2025.*in 7 days/,
    );
    expect(findRow('expired-dose', /^Rotavirus/)).toHaveTextContent(/Outside the eligible period/);
    expect(findRow('given-vaccine', 'Pneumococcal')).toHaveTextContent(/1 of 4 doses/);
  });

  test('after a late start the next dose has no date', async () => {
    await renderVaccines([FIRST_PCV_DOSE], { child: { birthDate: '2024-09-01' } });
    expect(getRows('consultDoctor-dose')[0]).toHaveTextContent(
      'Pneumococcal · dose 2The standard intervals don’t apply',
    );
  });

  test('a dose becomes overdue at midnight', async () => {
    await renderVaccines([buildVaccineRecord('pcv', 1, '2025-05-13')]);
    expect(findRow('upcoming-dose', /^Pneumococcal/)).toHaveTextContent(/Today/);
    await jumpToTime(Date.parse('2025-06-11T00:00+09:00'));
    expect(findRow('overdue-dose', /^Pneumococcal/)).toHaveTextContent(/1 day ago/);
  });

  test('selected vaccines are stored on the child and listed', async () => {
    const { server } = await renderVaccines();
    await press(/^Vaccines to follow/);
    await press('RotaTeq, 3 doses', 'radio');
    await press('Injection', 'radio');
    fireEvent(screen.getByLabelText('Mumps'), 'valueChange', true);
    await press('Save');
    expect(server.find('children', 'hana').vaccineSelections).toEqual([
      'rota5',
      'mumps',
      'influenza',
    ]);
    expect(findRow('upcoming-dose', /^Influenza/)).toHaveTextContent(/1 Oct 2025/);
  });
});

describe('recording a visit', () => {
  test('several doses are saved together', async () => {
    const { server } = await renderVaccines([FIRST_PCV_DOSE]);
    await press('Record Hepatitis B · dose 1');
    await press('Pneumococcal (PCV)', 'checkbox');
    await press('Save');
    expect(listSavedDoses(server).slice(1)).toEqual(['hepb 1 2025-06-10', 'pcv 2 2025-06-10']);
  });

  test('past visits are entered one after another', async () => {
    const { server } = await renderVaccines();
    await press('Enter');
    for (const date of ['2025-04-05', '2025-05-05']) {
      await pickDate('Date', `${date}T12:00`);
      await press(/RotaTeq/, 'checkbox');
      await press('Save and next');
    }
    expect(listSavedDoses(server)).toEqual(['rota5 1 2025-04-05', 'rota5 2 2025-05-05']);
    expect(screen.getByText('1 dose saved for 5 May 2025')).toBeOnTheScreen();
  });

  test('Save pressed twice within 300 ms records one dose', async () => {
    const { server } = await renderVaccines();
    await press('Record Hepatitis B · dose 1');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(listSavedDoses(server)).toHaveLength(1);
  });

  test('a dose earlier than the schedule allows is recorded', async () => {
    const { server } = await renderVaccines();
    await press('Record Measles-rubella · dose 1');
    await press('Save');
    expect(listSavedDoses(server)).toEqual(['mr 1 2025-06-10']);
  });

  test('the rotavirus product is never guessed', async () => {
    await renderVaccines();
    await press('Record Rotavirus · dose 1');
    expect(screen.getAllByRole('checkbox', { name: /^Rotavirus/, checked: false })).toHaveLength(2);
  });

  test.each([
    ['a future date', () => pickDate('Date', '2025-06-11T12:00'), 'Date can’t be in the future.'],
    [
      'a duplicate dose',
      () => press('1st', 'radio'),
      'Pneumococcal dose 1 is already recorded on 20 May 2025.',
    ],
    [
      'a dose before the previous one',
      () => pickDate('Date', '2025-05-19T12:00'),
      'Pneumococcal dose 2 must come after dose 1 (20 May 2025).',
    ],
    ['no vaccine', () => press(/PCV/, 'checkbox'), 'Choose at least one vaccine.'],
  ])('%s gets a message', async (_name, changeForm, expectedMessage) => {
    const { server } = await renderVaccines([FIRST_PCV_DOSE]);
    await press('Record Pneumococcal · dose 2');
    await changeForm();
    await press('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listSavedDoses(server)).toHaveLength(1);
  });

  test('two alternatives in one visit get a message', async () => {
    await renderVaccines();
    await press('Record 5-in-1 · dose 1');
    await press('Show all vaccines');
    await press('Hib', 'checkbox');
    await press('Save');
    expect(screen.getByText(/are alternatives/)).toBeOnTheScreen();
  });
});

describe('a dose that both parents recorded', () => {
  async function openSeries() {
    const app = await renderVaccines([FIRST_PCV_DOSE, { ...FIRST_PCV_DOSE, date: '2025-05-21' }]);
    await press(/1 of 4 doses/);
    return app;
  }

  test('is listed once, with a note about its dates', async () => {
    await openSeries();
    expect(getRows('given-dose')).toHaveLength(1);
    expect(getRows('given-dose')[0]).toHaveTextContent(/21 May 2025.*two dates/);
  });

  test('is corrected as one', async () => {
    const { server } = await openSeries();
    await press(/^Dose 1/);
    await pickDate('Date', '2025-05-19T12:00');
    await press('Save');
    expect(listSavedDoses(server)).toEqual(['pcv 1 2025-05-19', 'pcv 1 2025-05-19']);
  });

  test('is deleted as one', async () => {
    const { server } = await openSeries();
    await press(/^Dose 1/);
    await press('Delete');
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
    await advanceTime();
    expect(listSavedDoses(server)).toEqual([]);
  });
});

test('a correction cannot take the number of another dose', async () => {
  await renderVaccines([FIRST_PCV_DOSE, buildVaccineRecord('pcv', 2, '2025-06-09')]);
  await press(/2 of 4 doses/);
  await press(/^Dose 2/);
  await press('1st', 'radio');
  await press('Save');
  expect(screen.getByText(/dose 1 is already recorded/)).toBeOnTheScreen();
});

test('the selection opens with the recorded rotavirus product', async () => {
  await renderVaccines([buildVaccineRecord('rota5', 1, '2025-05-20')]);
  await press(/^Vaccines to follow/);
  expect(screen.getByRole('radio', { name: 'RotaTeq, 3 doses' })).toBeChecked();
});
