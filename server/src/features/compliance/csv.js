import { stringify } from 'csv-stringify/sync';

const TEXTS_BY_LOCALE = {
  en: {
    headers: ['Task', 'Athlete', 'Sent', 'Deadline', 'Status', 'Completed', 'Effort', 'Comment'],
    states: { open: 'Open', overdue_open: 'Overdue', done: 'Done', excused: 'Excused' },
    late: 'Done late',
  },
  de: {
    headers: [
      'Aufgabe',
      'Athlet',
      'Gesendet',
      'Frist',
      'Status',
      'Erledigt am',
      'Anstrengung',
      'Kommentar',
    ],
    states: {
      open: 'Offen',
      overdue_open: 'Überfällig',
      done: 'Erledigt',
      excused: 'Entschuldigt',
    },
    late: 'Verspätet erledigt',
  },
  es: {
    headers: [
      'Tarea',
      'Deportista',
      'Enviada',
      'Fecha límite',
      'Estado',
      'Completada',
      'Esfuerzo',
      'Comentario',
    ],
    states: { open: 'Pendiente', overdue_open: 'Vencida', done: 'Hecha', excused: 'Justificada' },
    late: 'Hecha con retraso',
  },
};

/** Formats rows of `listExportRows`, with texts in `locale` and times in `timeZone`. */
export function formatComplianceCsv(rows, { locale, timeZone }) {
  const texts = TEXTS_BY_LOCALE[locale];
  // The Swedish locale gives YYYY-MM-DD HH:mm, which spreadsheets parse in every language.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const records = rows.map((row) => [
    row.title,
    row.displayName,
    row.createdAt,
    row.deadline,
    row.isLate ? texts.late : texts.states[row.state],
    row.completedAt,
    row.effort,
    row.comment,
  ]);
  return stringify([texts.headers, ...records], {
    bom: true,
    escape_formulas: true,
    // Spreadsheets also split at these characters, which would start a new, unescaped cell.
    quoted_match: /[;\t\r]/,
    cast: { date: (instant) => timeFormat.format(instant) },
  });
}
