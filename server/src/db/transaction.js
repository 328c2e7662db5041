/** Calls `callback(client)` in a transaction and returns its result after the commit. */
export async function runInTransaction(pool, callback) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // Releasing with an error makes the pool discard the connection.
    client.release(rollbackError);
  }
}
