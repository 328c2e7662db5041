import escapeHtml from 'escape-html';

const PAGE_LOCALES = ['en', 'de', 'es'];

// The colours are those of the app's theme. Helmet's CSP allows inline styles and no inline script.
const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid; place-items: center; min-height: 100vh; min-height: 100dvh; padding: 20px;
    background: #0B0B0E; color: #F5F5F7;
    font: 15px/1.5 Inter, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  }
  main { width: 100%; max-width: 400px; }
  header {
    display: flex; align-items: center; gap: 12px; margin-bottom: 32px;
    font-size: 26px; font-weight: 800; letter-spacing: -0.02em;
  }
  h1 { margin-bottom: 12px; font-size: 34px; font-weight: 800; line-height: 1.1; letter-spacing: -0.02em; }
  p { color: #A9AFB9; }
  dl {
    margin-top: 24px; padding: 20px; border: 1px solid #2A2D35; border-radius: 20px;
    background: #15161A; text-align: center;
  }
  dt { color: #8A919E; font-size: 12px; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
  dd { font-size: min(34px, 7.5vw); font-weight: 800; letter-spacing: 0.1em; -webkit-user-select: all; user-select: all; }
  a {
    display: block; margin: 24px 0 16px; padding: 16px; border-radius: 16px;
    background: #62B6FF; color: #0B0B0E;
    font-size: 16px; font-weight: 700; text-align: center; text-decoration: none;
  }
  a:active { opacity: 0.8; }
  a:focus-visible { outline: 2px solid #F5F5F7; outline-offset: 2px; }
  .hint { color: #8A919E; font-size: 13px; text-align: center; }
`;

const LOGO = `<svg width="40" height="40" viewBox="0 0 100 100" fill="none" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">
  <path d="M50 8a42 42 0 1 0 39.5 27.6" stroke="#62B6FF" stroke-width="11"/>
  <path d="M29 52h9l7 13 12-31 7 18h7" stroke="#F5F5F7" stroke-width="7"/>
</svg>`;

function renderCode(label, code) {
  return `<dl><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(code)}</dd></dl>`;
}

/**
 * Returns the HTML of a page whose button opens `fettle://<appPath>`, in the language of the
 * request's Accept-Language header. Links lead here because mail clients strip custom schemes.
 *
 * @param {import('express').Request} request
 * @param {object} page
 * @param {Record<string, { title, body, action, hint, codeLabel? }>} page.textsByLocale
 * @param {string} page.appPath
 * @param {string} [page.code] Shown under `codeLabel`, for typing into the app.
 */
export function renderLandingPage(request, { textsByLocale, appPath, code }) {
  const locale = request.acceptsLanguages(PAGE_LOCALES) || PAGE_LOCALES[0];
  const { title, body, action, hint, codeLabel } = textsByLocale[locale];
  return `<!doctype html>
<html lang="${locale}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <meta name="robots" content="noindex">
  <title>${escapeHtml(title)}</title>
  <style>${STYLES}</style>
</head>
<body>
  <main>
    <header>${LOGO}Fettle</header>
    <h1>${escapeHtml(title)}</h1>
    <p>${escapeHtml(body)}</p>
    ${code ? renderCode(codeLabel, code) : ''}
    <a href="fettle://${escapeHtml(appPath)}">${escapeHtml(action)}</a>
    <p class="hint">${escapeHtml(hint)}</p>
  </main>
</body>
</html>`;
}
