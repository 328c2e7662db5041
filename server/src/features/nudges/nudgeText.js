const TEXTS_BY_LOCALE = {
  en: {
    formatHeadline: (title) => `Reminder: ${title}`,
    formatRequest: (coachName) => `${coachName} asks you to complete this task in Fettle.`,
    formatDeadline: (time) => `Deadline: ${time}`,
  },
  de: {
    formatHeadline: (title) => `Erinnerung: ${title}`,
    formatRequest: (coachName) => `${coachName} bittet dich, diese Aufgabe in Fettle zu erledigen.`,
    formatDeadline: (time) => `Frist: ${time}`,
  },
  es: {
    formatHeadline: (title) => `Recordatorio: ${title}`,
    formatRequest: (coachName) => `${coachName} te pide que completes esta tarea en Fettle.`,
    formatDeadline: (time) => `Fecha límite: ${time}`,
  },
};

function formatTime(instant, locale, timeZone) {
  return new Intl.DateTimeFormat(locale, {
    timeZone,
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZoneName: 'short',
  }).format(instant);
}

/** Returns plain text whose first line is a headline. It holds nothing about the recipient. */
export function formatNudgeText({ locale, title, coachName, deadline, timeZone }) {
  const { formatHeadline, formatRequest, formatDeadline } = TEXTS_BY_LOCALE[locale];
  const lines = [formatHeadline(title.replace(/\s+/g, ' ')), formatRequest(coachName)];
  if (deadline) {
    lines.push(formatDeadline(formatTime(deadline, locale, timeZone)));
  }
  return lines.join('\n');
}
