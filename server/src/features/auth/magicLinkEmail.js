import escapeHtml from 'escape-html';

import { MAGIC_LINK_EMAIL_TEXTS } from './texts.js';

const BUTTON_STYLE =
  'display:inline-block;padding:14px 24px;border-radius:16px;background:#62B6FF;color:#0B0B0E;font-weight:700;text-decoration:none';

/** Returns `{ subject, text, html }`. Styles are inline because mail clients drop style sheets. */
export function renderMagicLinkEmail(locale, url) {
  const { subject, body, action, hint } = MAGIC_LINK_EMAIL_TEXTS[locale];
  return {
    subject,
    text: `${body}\n\n${url}\n\n${hint}\n`,
    html: `<div lang="${locale}" style="max-width:440px;font:16px/1.5 system-ui,sans-serif">
  <h1 style="font-size:26px">Fettle</h1>
  <p>${escapeHtml(body)}</p>
  <p><a href="${escapeHtml(url)}" style="${BUTTON_STYLE}">${escapeHtml(action)}</a></p>
  <p style="font-size:13px">${escapeHtml(hint)}</p>
</div>`,
  };
}
