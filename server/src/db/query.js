// SQL texts are constants, which bounds this map and the statements that each connection keeps.
const statementNamesByText = new Map();

/** pg prepares a named statement once per connection. Planning costs more than most executions. */
function getStatementName(text) {
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
  }
  return statementNamesByText.get(text);
}

function toCamelCase(columnName) {
  return columnName.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase());
}

/** Runs `text` on `db` (a pool or a transaction's client) and returns rows with camelCase keys. */
export async function queryRows(db, text, values) {
  const name = getStatementName(text);
  const { fields, rows } = await db.query({ name, text, values, rowMode: 'array' });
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
