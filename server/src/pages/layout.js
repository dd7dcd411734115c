import {html} from 'hono/html';

export const STYLESHEET_PATH = '/page.css';

export const LOGO = html`<svg
  width="44"
  height="44"
  viewBox="0 0 64 64"
  fill="none"
  stroke-linecap="round"
  stroke-linejoin="round"
  aria-hidden="true">
  <path d="M50.4 13.6A26 26 0 1 0 50.4 50.4" stroke="#5ed4d4" stroke-width="7" />
  <path d="M22 32.5l7.5 7.5L46 24" stroke="#ffffff" stroke-width="6.5" />
</svg>`;

export function renderDocument({title, head, body}) {
  return html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Cuspid</title>
        <link rel="stylesheet" href="${STYLESHEET_PATH}" />
        ${head}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

export function renderPage(title, content) {
  const body = html`<header><div class="column brand">${LOGO} Cuspid</div></header>
    <main>
      <div class="column card">
        <h1>${title}</h1>
        ${content}
      </div>
    </main>`;
  return renderDocument({title, body});
}
