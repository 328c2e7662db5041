import pino from 'pino';

// Only these fields are logged: pg's `detail` and the body parser's `body` hold users' values.
function serializeError({ name, code, stack }) {
  return { name, code, stack };
}

/** `destination` is a writable stream; the default is standard output. */
export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
