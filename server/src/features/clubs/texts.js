export const JOIN_PAGE_TEXTS = {
  en: {
    title: 'Join your club on Fettle',
    body: 'Check in each morning, get your recovery tasks and keep your coach in the picture.',
    codeLabel: 'Club code',
    action: 'Open Fettle',
    hint: 'No app yet? Install Fettle, create an account and enter this code.',
  },
  de: {
    title: 'Tritt deinem Verein auf Fettle bei',
    body: 'Checke jeden Morgen ein, erhalte Aufgaben zur Regeneration und halte dein Trainerteam auf dem Laufenden.',
    codeLabel: 'Vereinscode',
    action: 'Fettle öffnen',
    hint: 'Noch keine App? Installiere Fettle, erstelle ein Konto und gib diesen Code ein.',
  },
  es: {
    title: 'Únete a tu club en Fettle',
    body: 'Registra cómo estás cada mañana, recibe tus tareas de recuperación y mantén al día a tu entrenador.',
    codeLabel: 'Código del club',
    action: 'Abrir Fettle',
    hint: '¿Aún no tienes la app? Instala Fettle, crea una cuenta e introduce este código.',
  },
};
