import {PAGE_MARGINS, PRINT_COLORS} from './pageLayout';

const HTML_ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;'};

/** Makes `text` safe as element content and as a quoted attribute value. */
export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, character => HTML_ENTITIES[character]);
}

// Nothing may be wider than the page, or iOS shrinks the whole document; hence overflow-wrap.
// Ligatures are off so that copied and searched text matches what was typed.
const BASE_STYLES = `
@page { margin: ${PAGE_MARGINS.top}pt ${PAGE_MARGINS.right}pt ${PAGE_MARGINS.bottom}pt ${PAGE_MARGINS.left}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  color: ${PRINT_COLORS.text};
  font: 9pt/1.35 Helvetica, Roboto, Arial, sans-serif;
  font-variant-ligatures: none;
  overflow-wrap: anywhere;
}
.as-typed { white-space: pre-wrap; }
.secondary { color: ${PRINT_COLORS.textSecondary}; }
.unbreakable { break-inside: avoid; page-break-inside: avoid; }
.new-page { break-before: page; page-break-before: always; }
`;

/**
 * Wraps `body`, which is HTML, in a printable document that cannot load a resource or run a script.
 * Use `unbreakable` on block elements only: WebKit ignores it on table rows.
 */
export function renderHtmlPage({title, styles, body}) {
  return `<!DOCTYPE html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${escapeHtml(title)}</title>
<style>${BASE_STYLES}${styles}</style>
</head>
<body>${body}</body>
</html>`;
}
