/** Logs the route template and not the URL, which can hold a magic token or a join code. */
export function createRequestLog(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.openapi?.openApiRoute,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
