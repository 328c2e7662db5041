// SQL texts are constants, which bounds this map and the statements that each connection keeps.
const statementsByText = new Map();

/** pg prepares a named statement once per connection. Planning costs more than most executions. */
function getStatement(text) {
  if (!statementsByText.has(text)) {
    statementsByText.set(text, { name: `statement_${statementsByText.size}`, keys: null });
  }
  return statementsByText.get(text);
}

function toCamelCase(columnName) {
  return columnName.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase());
}

/** Runs `text` on `db` (a pool or a transaction's client) and returns rows with camelCase keys. */
export async function queryRows(db, text, values) {
  const statement = getStatement(text);
  const { fields, rows } = await db.query({ name: statement.name, text, values, rowMode: 'array' });
  statement.keys ??= fields.map((field) => toCamelCase(field.name));
  return rows.map((row) => {
    const record = {};
    statement.keys.forEach((key, index) => {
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
