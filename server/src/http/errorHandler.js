import { ApiError } from './errors.js';

const CODES_BY_STATUS = {
  400: 'VALIDATION_FAILED',
  404: 'NOT_FOUND',
  405: 'METHOD_NOT_ALLOWED',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
};

const REASONS_BY_SCHEMA_KEYWORD = {
  required: 'REQUIRED',
  minLength: 'TOO_SHORT',
  maxLength: 'TOO_LONG',
  maxItems: 'TOO_MANY',
  minimum: 'OUT_OF_RANGE',
  maximum: 'OUT_OF_RANGE',
};

/** Maps `{ path: '/body/steps/2', errorCode: 'maxLength.…' }` to `['steps.2', 'TOO_LONG']`. */
function toFieldErrorEntry({ path, errorCode = '' }) {
  const field = path.split('/').slice(2).join('.') || 'body';
  const [keyword] = errorCode.split('.');
  return [field, REASONS_BY_SCHEMA_KEYWORD[keyword] ?? 'INVALID'];
}

/** The body parser and the OpenAPI validator throw errors with an HTTP `status`. */
function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  const code = CODES_BY_STATUS[error.status];
  if (code === 'VALIDATION_FAILED') {
    const entries = error.errors?.map(toFieldErrorEntry) ?? [['body', 'INVALID']];
    return new ApiError(code, { fieldErrors: Object.fromEntries(entries) });
  }
  return new ApiError(code ?? 'INTERNAL_ERROR', { cause: error });
}

export function createErrorHandler(logger) {
  return (error, _request, response, _next) => {
    const { status, code, message, fieldErrors, retryAfterSec, cause } = toApiError(error);
    if (status >= 500) {
      logger.error({ error: cause }, message);
    }
    if (retryAfterSec) {
      response.set('Retry-After', String(retryAfterSec));
    }
    response.status(status).json({ code, message, fieldErrors, retryAfterSec });
  };
}
