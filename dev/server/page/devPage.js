import {html} from 'hono/html';
import QRCode from 'qrcode';
import {APP_LINK_PATH} from '../../../server/src/links/linkPurposes.js';
import {LOGO, renderDocument} from '../../../server/src/pages/layout.js';
import {TEST_ACCOUNTS, TEST_PASSWORD} from '../testAccounts.js';

const VISIBLE_MESSAGE_COUNT = 8;

const SWITCH_GROUPS = [
  {
    name: 'delayMs',
    title: 'Delay',
    options: [
      [0, 'None'],
      [1000, '1 s'],
      [5000, '5 s'],
      [60000, '60 s'],
    ],
  },
  {
    name: 'failureStatus',
    title: 'Failure',
    options: [
      [null, 'None'],
      [503, '503 on all'],
      [409, '409 on writes'],
    ],
  },
];

function renderLogins() {
  const rows = Object.values(TEST_ACCOUNTS).map(
    ({email, description}) =>
      html`<li>
        <div><code>${email}</code><small>${description}</small></div>
      </li>`,
  );
  return html`<section class="card">
    <h2>Test logins</h2>
    <ul>
      ${rows}
    </ul>
    <p class="note">The password of both is <code>${TEST_PASSWORD}</code></p>
  </section>`;
}

function renderSwitchGroup({name, title, options}, switches) {
  const buttons = options.map(
    ([value, label]) =>
      html`<button
        name="change"
        value="${JSON.stringify({[name]: value})}"
        aria-pressed="${String(switches[name] === value)}">
        ${label}
      </button>`,
  );
  return html`<fieldset>
    <legend>${title}</legend>
    <div class="segments">${buttons}</div>
  </fieldset>`;
}

function renderSwitches(switches) {
  return html`<form class="card" method="post" action="/dev/switches">
    <h2>API switches</h2>
    ${SWITCH_GROUPS.map(group => renderSwitchGroup(group, switches))}
  </form>`;
}

function renderLinkButton(link, previewUrl) {
  const isAppLink = new URL(link).pathname === APP_LINK_PATH;
  const href = isAppLink ? `${previewUrl}/?link=${encodeURIComponent(link)}` : link;
  return html`<a class="button tonal" href="${href}">${isAppLink ? 'Open in preview' : 'Open link'}</a>`;
}

function renderMessage({id, to, subject, receivedAt, link}, previewUrl) {
  return html`<li>
    <div>
      <a href="/dev/mailbox/${id}">${subject}</a>
      <small>${to} · ${receivedAt.toLocaleTimeString('en-AU')}</small>
    </div>
    ${link && renderLinkButton(link, previewUrl)}
  </li>`;
}

function renderMailbox(messages, previewUrl) {
  const rows = messages.slice(0, VISIBLE_MESSAGE_COUNT).map(message => renderMessage(message, previewUrl));
  return html`<section class="card wide">
    <div class="heading">
      <h2>Mailbox</h2>
      <a href="/dev">Refresh</a>
    </div>
    ${
      rows.length > 0
        ? html`<ul>
            ${rows}
          </ul>`
        : html`<p class="note">No mail yet. Sign up or ask for a sign-in link, and the email arrives here.</p>`
    }
  </section>`;
}

async function renderQrCode({title, description, text}, previewUrl) {
  return html`<figure>
    <img src="${await QRCode.toDataURL(text, {scale: 6})}" alt="QR code for ${title}" />
    <figcaption><strong>${title}</strong><small>${description}</small></figcaption>
    <a class="button tonal" href="${previewUrl}/?code=${encodeURIComponent(text)}">Scan in preview</a>
  </figure>`;
}

export async function renderDevPage({switches, messages, qrCodes, previewUrl, isMemoryMode}) {
  const qrFigures = await Promise.all(qrCodes.map(qrCode => renderQrCode(qrCode, previewUrl)));
  const body = html`<header>
      <div class="column heading">
        <h1 class="brand">${LOGO} Cuspid <small>Development · ${isMemoryMode ? 'in memory' : 'PostgreSQL'}</small></h1>
        <a class="button" href="${previewUrl}">Open the preview</a>
      </div>
    </header>
    <main>
      <div class="column grid">
        ${renderLogins()} ${renderSwitches(switches)} ${renderMailbox(messages, previewUrl)}
        <section class="card wide">
          <h2>Attendance codes</h2>
          <div class="codes">${qrFigures}</div>
        </section>
      </div>
    </main>`;
  return renderDocument({title: 'Development', head: html`<link rel="stylesheet" href="/dev/page.css" />`, body});
}
