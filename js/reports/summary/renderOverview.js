import {formatLongDate} from '../../strings/format';
import {CATEGORY_LONG_LABELS} from '../../strings/labels';
import {summaryStrings as strings} from '../../strings/summary';
import {escapeHtml} from '../pdf/htmlPage';
import {PRINT_COLORS} from '../pdf/pageLayout';

const LOGO_SVG = `<svg viewBox="0 0 64 64" fill="none" stroke-linecap="round" stroke-linejoin="round">
<path d="M50.4 13.6A26 26 0 1 0 50.4 50.4" stroke="${PRINT_COLORS.clinical}" stroke-width="7"/>
<path d="M22 32.5l7.5 7.5L46 24" stroke="${PRINT_COLORS.total}" stroke-width="6.5"/></svg>`;

function renderHeader({cycle, producedDate}) {
  return `<header>
<div><h1>${strings.heading}</h1><p class="secondary">${strings.subheading(cycle, producedDate)}</p></div>
<div class="brand">${LOGO_SVG}Cuspid</div>
</header>`;
}

function renderPractitioner({practitioner}) {
  const renderField = (label, value, className = '') =>
    `<div class="${className}"><dt class="secondary">${label}</dt><dd>${escapeHtml(value)}</dd></div>`;
  return `<dl>
${renderField(strings.practitioner, practitioner.fullName, 'wrapping')}
${renderField(strings.registrationNo, practitioner.registrationNo)}
${renderField(strings.division, strings.divisionValue(practitioner), 'wrapping')}
${renderField(strings.registrationExpiry, formatLongDate(practitioner.registrationExpiry))}
</dl>`;
}

function renderStatus({progress, practitioner, preRegistration}) {
  const {title, describe} = strings.status[progress.status];
  const notes = [
    progress.status !== 'not_registered' && progress.nonClinicalExcessHours > 0 && strings.countedNote(progress),
    progress.isProRated && strings.proRataNote(progress, practitioner),
    preRegistration.activityCount > 0 && strings.preRegistrationNote(preRegistration),
  ].filter(Boolean);
  return `<div class="status ${progress.status}">
<p><b>${title}</b> ${describe(progress, practitioner)}</p>
${notes.map(note => `<p>${note}</p>`).join('')}
</div>`;
}

function renderBar({hours, targetHours, color}) {
  const widthPct = targetHours === 0 ? 0 : Math.min(100, (hours / targetHours) * 100);
  return `<div class="bar"><div style="width: ${widthPct}%; background: ${color}"></div></div>`;
}

function renderCategoryTable({progress}) {
  const renderRow = (cells, bar, className = '') =>
    `<tr class="${className}">${cells.map(cell => `<td>${cell}</td>`).join('')}<td class="bar-cell">${renderBar(bar)}</td></tr>`;
  const {clinicalMinimumHours, clinicalHours, nonClinicalCapHours, nonClinicalHours, requiredHours} = progress;
  const clinicalRow = renderRow(
    [
      CATEGORY_LONG_LABELS.clinical,
      strings.atLeast(clinicalMinimumHours),
      clinicalHours,
      progress.clinicalShortfallHours,
    ],
    {hours: clinicalHours, targetHours: clinicalMinimumHours, color: PRINT_COLORS.clinical},
  );
  const nonClinicalRow = renderRow(
    [CATEGORY_LONG_LABELS.non_clinical, strings.upTo(nonClinicalCapHours), nonClinicalHours, strings.notApplicable],
    {hours: nonClinicalHours, targetHours: nonClinicalCapHours, color: PRINT_COLORS.nonClinical},
  );
  const totalRow = renderRow(
    [strings.total, requiredHours, progress.totalHours, progress.effectiveOutstandingHours],
    {hours: progress.countedHours, targetHours: requiredHours, color: PRINT_COLORS.total},
    'total',
  );
  const requiredHeading = progress.isProRated ? strings.requiredEstimate : strings.required;
  return `<table class="categories">
<tr><th>${strings.category}</th><th>${requiredHeading}</th><th>${strings.logged}</th><th>${strings.outstanding}</th><th></th></tr>
${clinicalRow}${nonClinicalRow}${totalRow}
</table>`;
}

function renderYearTable({years}) {
  return `<table class="years">
<tr><th>${strings.registrationYear}</th><th>${strings.logged}</th></tr>
${years.map(year => `<tr><td>${strings.yearRange(year)}</td><td>${year.totalHours}</td></tr>`).join('')}
</table>`;
}

/** Renders everything above the activity table. */
export function renderOverview(report) {
  return `${renderHeader(report)}${renderPractitioner(report)}${renderStatus(report)}
<section>
<h2>${strings.hoursHeading}</h2>
<div class="figures">${renderCategoryTable(report)}${renderYearTable(report)}</div>
${report.rows.length > 0 ? `<p class="note">${strings.clinicalShareNote(report.progress)}</p>` : ''}
</section>`;
}
