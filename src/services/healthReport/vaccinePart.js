import i18next from '../../i18n';
import { formatDate } from '../../i18n/formatters';
import { getVaccineName } from '../../i18n/vaccineText';
import { html } from '../../utils/html';
import { getDoseSeason } from '../../utils/vaccines';
import { groupDosesByVaccine, listGivenDoses } from '../../utils/vaccineSeries';
import { renderNote, renderTable } from './reportParts';

const MIN_DOSE_COLUMN_COUNT = 4;

/** An annual vaccine has one row for each season. */
function listVaccineRows({ vaccine, doses }, doseNumbers) {
  const seasons = [...new Set(doses.map(({ date }) => getDoseSeason(vaccine, date)))];
  return seasons.map((season) => [
    getVaccineName(vaccine),
    ...doseNumbers.map((doseNo) => {
      const dose = doses.find(
        (item) => item.doseNo === doseNo && getDoseSeason(vaccine, item.date) === season,
      );
      return dose && formatDate(dose.date);
    }),
  ]);
}

function renderDoses(givenDoses) {
  const length = Math.max(MIN_DOSE_COLUMN_COUNT, ...givenDoses.map(({ doseNo }) => doseNo));
  const doseNumbers = Array.from({ length }, (_, index) => index + 1);
  const columns = [
    { title: i18next.t('health.report.vaccine'), width: '34%' },
    ...doseNumbers.map((doseNo) => ({ title: i18next.t('health.vaccines.doseNo', { doseNo }) })),
  ];
  const rows = groupDosesByVaccine(givenDoses).flatMap((group) =>
    listVaccineRows(group, doseNumbers),
  );
  return renderTable(columns, rows);
}

/** A doctor or daycare needs the whole vaccination history, so the period's start does not apply. */
export function renderVaccinePart({ vaccineRecords, lastDate }) {
  const givenDoses = listGivenDoses(vaccineRecords).filter(({ date }) => date <= lastDate);

  return html`<section class="unbroken">
    <h2>${i18next.t('health.sections.vaccines')}</h2>
    ${
      givenDoses.length > 0
        ? [
            renderNote(i18next.t('health.report.vaccineScope', { date: formatDate(lastDate) })),
            renderDoses(givenDoses),
          ]
        : html`<p>${i18next.t('health.vaccines.empty')}</p>`
    }
  </section>`;
}
