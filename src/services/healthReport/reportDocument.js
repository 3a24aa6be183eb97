import i18next from '../../i18n';
import { getAllergenName } from '../../i18n/careText';
import {
  formatAge,
  formatDate,
  formatDateSpan,
  joinDetails,
  joinList,
} from '../../i18n/formatters';
import { html } from '../../utils/html';
import { createPdfDocument } from '../../utils/pdfDocument';
import { renderGrowthPart } from './growthPart';
import { renderIllnessPart } from './illnessPart';
import { renderNote } from './reportParts';
import { renderPageFooterStyle, REPORT_STYLE } from './reportStyle';
import { renderVaccinePart } from './vaccinePart';

function renderFact(labelKey, value, className) {
  return html`<div class="${className}">
    <dt>${i18next.t(labelKey)}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderProfile({ child, firstDate, lastDate, today }) {
  const allergens = joinList(child.allergens.map(getAllergenName));
  return html`<dl>
    ${renderFact('children.name', child.name)}
    ${renderFact('children.sex', i18next.t(`children.sexes.${child.sex}`))}
    ${renderFact('children.birthDate', formatDate(child.birthDate))}
    ${renderFact('health.report.age', formatAge(child.birthDate, today))}
    ${renderFact('health.export.period', formatDateSpan(firstDate, lastDate))}
    ${
      allergens
        ? renderFact('children.allergens', allergens, 'wide warning')
        : renderFact('children.allergens', i18next.t('health.report.noAllergens'), 'wide')
    }
  </dl>`;
}

/**
 * Returns the HTML of the health PDF in the current language. `report` holds `child`, `firstDate`,
 * `lastDate`, `today`, the child's `growthEntries`, `vaccineRecords`, `illnessEntries` and
 * `medicineDoses`, and `isComplete`, which is false when doses may be missing from this phone.
 */
export function createHealthReport(report) {
  const title = i18next.t('health.report.title');
  const body = html`<header>
      <h1>${title}</h1>
      ${renderNote(i18next.t('health.report.created', { date: formatDate(report.today) }))}
    </header>
    ${renderProfile(report)} ${renderNote(i18next.t('common.disclaimer'))}
    ${renderGrowthPart(report)} ${renderVaccinePart(report)} ${renderIllnessPart(report)}`;

  return createPdfDocument({
    language: i18next.resolvedLanguage,
    title: joinDetails([title, report.child.name]),
    style: [REPORT_STYLE, renderPageFooterStyle(report.child.name)],
    body,
  });
}
