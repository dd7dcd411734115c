import {sumHours} from 'cpd-rules';
import {escapeHtml, renderHtmlPage} from '../../reports/pdf/htmlPage';
import {cvStrings} from '../../strings/cv';
import {formatDateRange, formatHours, formatLongDate} from '../../strings/format';
import {ACTIVITY_TYPE_LABELS, getDivisionLabel} from '../../strings/labels';
import {groupByYear} from '../cvActivities';
import {CV_STYLES} from './cvStyles';

const strings = cvStrings.document;

/** An expiry that has passed is left out: the user may have renewed without updating it. */
function renderHeader(user, today) {
  const details = [
    [strings.registrationNo, user.registrationNo],
    user.registrationExpiry >= today && [strings.registrationExpiry, formatLongDate(user.registrationExpiry)],
    [strings.email, user.email],
  ].filter(Boolean);
  return `<header>
<h1>${escapeHtml(user.fullName)}</h1>
<p class="division">${getDivisionLabel(user.division)}</p>
<dl>${details.map(([label, value]) => `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`).join('')}</dl>
</header>`;
}

function renderSummary(summary) {
  if (summary === '') {
    return '';
  }
  return `<section><h2 class="gutter">${strings.summary}</h2><p class="content as-typed">${escapeHtml(summary)}</p></section>`;
}

// In each list below, the headings share an unbreakable block with the first row, so that none ends a page.
function renderQualifications(qualifications) {
  const rows = qualifications.map((qualification, index) => {
    const heading = index === 0 ? `<h2 class="gutter">${strings.qualifications}</h2>` : '';
    return `<div class="qualification unbreakable">${heading}<p class="content">${escapeHtml(qualification)}</p></div>`;
  });
  return rows.length > 0 ? `<section>${rows.join('')}</section>` : '';
}

function renderActivity(activity) {
  const details = [
    escapeHtml(activity.providerName),
    activity.type !== 'other' && ACTIVITY_TYPE_LABELS[activity.type],
    `<span>${formatDateRange(activity)}</span>`,
    activity.verified && `<span class="verified">${strings.verified}</span>`,
  ].filter(Boolean);
  return `<div class="content unbreakable"><div class="activity">
<div><p><b>${escapeHtml(activity.title)}</b></p><p class="detail secondary">${details.join(' · ')}</p></div>
<p class="hours">${formatHours(activity.hours)}</p>
</div></div>`;
}

function renderYear({year, hours, activities}, sectionHeading) {
  const [firstRow, ...otherRows] = activities.map(renderActivity);
  const yearHeading = `<div class="gutter"><h3>${year}</h3><p class="detail secondary">${strings.yearHours(hours)}</p></div>`;
  return `<div class="year">
<div class="unbreakable">${sectionHeading}<div class="year-start">${yearHeading}${firstRow}</div></div>
${otherRows.join('')}
</div>`;
}

function renderActivities(activities) {
  const totals = strings.totals(activities.length, sumHours(activities));
  const heading = `<div class="cpd-heading"><h2>${strings.cpd}</h2><p class="secondary">${totals}</p></div>`;
  const years = groupByYear(activities).map((group, index) => renderYear(group, index === 0 ? heading : ''));
  return years.length > 0 ? `<section>${years.join('')}</section>` : '';
}

/** Renders the CV without its empty sections. `activities` are the chosen ones, newest first. */
export function renderCvHtml({user, today, summary, qualifications, activities}) {
  return renderHtmlPage({
    title: strings.title(user.fullName),
    styles: CV_STYLES,
    body: [
      renderHeader(user, today),
      renderSummary(summary),
      renderQualifications(qualifications),
      renderActivities(activities),
    ].join('\n'),
  });
}
