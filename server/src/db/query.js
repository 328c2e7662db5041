function toCamelCase(columnName) {
  return columnName.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase());
}

/** Runs `text` on `db` (a pool or a transaction's client) and returns rows with camelCase keys. */
export async function queryRows(db, text, values) {
  const { fields, rows } = await db.query({ text, values, rowMode: 'array' });
  const keys = fields.map((field) => toCamelCase(field.name));
  return rows.map((row) => {
    const record = {};
    keys.forEach((key, index) => {
      record[key] = row[index];
    });
    return record;
  });
}

/** Returns the first row of `queryRows`, or null. */
export async function queryRow(db, text, values) {
  const [row] = await queryRows(db, text, values);
  return row ?? null;
}
