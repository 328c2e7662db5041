export const MAGIC_LINK_EMAIL_TEXTS = {
  en: {
    subject: 'Your sign-in link for Fettle',
    body: 'Open this link on your phone to sign in to Fettle. It works once, for 15 minutes.',
    action: 'Sign in to Fettle',
    hint: 'If you did not ask for this link, you can ignore this e-mail.',
  },
  de: {
    subject: 'Dein Anmeldelink für Fettle',
    body: 'Öffne diesen Link auf deinem Handy, um dich bei Fettle anzumelden. Er gilt 15 Minuten und funktioniert einmal.',
    action: 'Bei Fettle anmelden',
    hint: 'Wenn du diesen Link nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  es: {
    subject: 'Tu enlace para entrar en Fettle',
    body: 'Abre este enlace en tu móvil para iniciar sesión en Fettle. Sirve una sola vez y caduca en 15 minutos.',
    action: 'Iniciar sesión en Fettle',
    hint: 'Si no has pedido este enlace, puedes ignorar este correo.',
  },
};

export const MAGIC_LINK_PAGE_TEXTS = {
  en: {
    title: 'Sign in to Fettle',
    body: 'Open the app to finish signing in. Your link works once, for 15 minutes.',
    action: 'Open Fettle',
    hint: 'Nothing happens? Open the e-mail on the phone that has Fettle installed.',
  },
  de: {
    title: 'Bei Fettle anmelden',
    body: 'Öffne die App, um die Anmeldung abzuschließen. Dein Link gilt 15 Minuten und funktioniert einmal.',
    action: 'Fettle öffnen',
    hint: 'Es passiert nichts? Öffne die E-Mail auf dem Handy, auf dem Fettle installiert ist.',
  },
  es: {
    title: 'Inicia sesión en Fettle',
    body: 'Abre la app para terminar de iniciar sesión. Tu enlace sirve una sola vez y caduca en 15 minutos.',
    action: 'Abrir Fettle',
    hint: '¿No pasa nada? Abre el correo en el móvil donde tienes instalada Fettle.',
  },
};
