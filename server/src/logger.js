import pino from 'pino';

// Lines are written in batches, which saves a system call per request. pino flushes on exit.
const OUTPUT_BUFFERING = { sync: false, minLength: 4096, periodicFlush: 250 };

// Only these fields are logged: pg's `detail` and the body parser's `body` hold users' values.
function serializeError({ name, code, stack }) {
  return { name, code, stack };
}

/** `destination` is a writable stream; the default is standard output. */
export function createLogger({
  level = 'info',
  destination = pino.destination(OUTPUT_BUFFERING),
} = {}) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
