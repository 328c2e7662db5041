export function addHealthRoutes(router, { pool }) {
  router.get('/health', async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });
}
