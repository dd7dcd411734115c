import {fileURLToPath} from 'node:url';
import {html} from 'hono/html';

const LOGO_ATTACHMENT = {cid: 'logo@cuspid', path: fileURLToPath(new URL('logo.png', import.meta.url))};

function renderLinkHtml({url, action, validity}) {
  return html`<a
      href="${url}"
      style="display: block; margin-top: 24px; padding: 14px; border-radius: 26px; background: #0a7373; font-weight: 600; text-align: center; text-decoration: none; color: #ffffff"
      >${action}</a
    >
    <p style="margin: 12px 0 24px; font-size: 14px; text-align: center; color: #5d6975">${validity}</p>
    <p
      style="margin: 0; padding-top: 20px; border-top: 1px solid #e0e9ea; font-size: 14px; line-height: 20px; color: #5d6975">
      If the button doesn’t work, copy this address into your browser:<br />
      <a href="${url}" style="word-break: break-all; color: #0a7373">${url}</a>
    </p>`;
}

// Mail clients need tables and inline styles.
function renderHtml({subject, heading, introduction, link, footnote}) {
  return html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="margin: 0; padding: 24px 12px; background: #f3f8f8">
        <table
          role="presentation"
          align="center"
          cellpadding="0"
          cellspacing="0"
          style="width: 100%; max-width: 520px; table-layout: fixed; overflow-wrap: break-word; font: 16px/24px -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; color: #10282b">
          <tr>
            <td style="padding: 24px 28px; border-radius: 20px 20px 0 0; background: #073b3e">
              <img src="cid:${LOGO_ATTACHMENT.cid}" alt="" width="36" height="36" style="vertical-align: middle" />
              <strong style="padding-left: 6px; font-size: 24px; vertical-align: middle; color: #ffffff">Cuspid</strong>
            </td>
          </tr>
          <tr>
            <td style="padding: 28px; border-radius: 0 0 20px 20px; background: #ffffff">
              <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 30px">${heading}</h1>
              <p style="margin: 0">${introduction}</p>
              ${link && renderLinkHtml(link)}
            </td>
          </tr>
          <tr>
            <td style="padding: 20px 28px; font-size: 14px; line-height: 20px; color: #5d6975">${footnote}</td>
          </tr>
        </table>
      </body>
    </html>`.toString();
}

/**
 * Returns a nodemailer message to `recipient`, as text and HTML.
 * @param {{subject: string, heading: string, introduction: string, footnote: string,
 *   link?: {url: string, action: string, validity: string}}} content
 */
export function renderEmail(recipient, content) {
  const {subject, heading, introduction, link, footnote} = content;
  const linkParagraphs = link ? [`${link.action}: ${link.url}`, link.validity] : [];
  return {
    to: recipient,
    subject,
    text: [heading, introduction, ...linkParagraphs, footnote].join('\n\n'),
    html: renderHtml(content),
    attachments: [LOGO_ATTACHMENT],
  };
}
