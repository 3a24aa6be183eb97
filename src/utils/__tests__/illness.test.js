import { buildIllnessEntry, buildMedicineDose } from '../../../test/support/healthFactories';
import { DAY_MS } from '../../constants/time';
import { groupIntoEpisodes, listIllnessItems, summarizeIllness } from '../illness';
import { layOutTemperatureChart } from '../temperatureChart';

const START = Date.parse('2025-06-01T12:00+09:00');

const listItems = (days, medicineDoses) =>
  listIllnessItems(
    days.map((day) => buildIllnessEntry(START + day * DAY_MS, { id: `day-${day}`, tempC: 38 })),
    medicineDoses,
  );
const listEpisodeSizes = (days) => groupIntoEpisodes(listItems(days)).map(({ length }) => length);

test('a gap of more than three days starts an episode', () => {
  expect(listEpisodeSizes([6.1, 0, 3])).toEqual([2, 1]);
});

test('daily entries are split after 30 days', () => {
  expect(listEpisodeSizes(Array.from({ length: 40 }, (_, day) => day))).toEqual([31, 9]);
});

test('a summary has the highest temperature and each symptom once', () => {
  const items = listIllnessItems([
    buildIllnessEntry(1, { tempC: 39.1, symptoms: ['cough'] }),
    buildIllnessEntry(2, { tempC: 37, symptoms: ['rash', 'cough'] }),
    buildIllnessEntry(3, { note: 'Better' }),
  ]);
  expect(summarizeIllness(items)).toEqual({ maxTempC: 39.1, symptoms: ['cough', 'rash'] });
});

describe('the chart', () => {
  const layOutChart = (items, lastDate) =>
    layOutTemperatureChart({
      items,
      firstDate: '2025-06-01',
      lastDate,
      width: 300,
      height: 200,
      formatDay: (date) => date,
      formatHour: (instant) => `${new Date(instant).getHours()} h`,
    });

  test('one day is labelled in hours, and noon is at its label', () => {
    const { markers, labels } = layOutChart(listItems([0, 1]), '2025-06-01');
    expect(markers).toMatchObject([{ x: labels.find(({ text }) => text === '12 h').x }]);
  });

  test("a date's label is in the middle of its day", () => {
    const { markers, labels } = layOutChart(listItems([1]), '2025-06-03');
    expect(markers).toMatchObject([{ x: labels.find(({ text }) => text === '2025-06-02').x }]);
  });

  test('the line does not join two episodes', () => {
    const { paths } = layOutChart(listItems([0, 1, 10, 11]), '2025-06-30');
    expect(paths.filter(({ stroke }) => stroke === 'food')).toHaveLength(2);
  });

  test('a medicine dose is marked at its time', () => {
    const items = listItems([0], [buildMedicineDose(START, { id: 'dose' })]);
    const [doseMarker, temperatureMarker] = layOutChart(items, '2025-06-03').markers;
    expect(doseMarker).toMatchObject({ fill: 'medicine', x: temperatureMarker.x });
  });
});
