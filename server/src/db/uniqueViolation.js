import { ApiError } from '../http/errors.js';

const UNIQUE_VIOLATION = '23505';

/** Returns a `catch` handler that rethrows a violation of `indexName` as the API error `code`. */
export function mapUniqueViolation(indexName, code) {
  return (error) => {
    const isViolation = error.code === UNIQUE_VIOLATION && error.constraint === indexName;
    throw isViolation ? new ApiError(code) : error;
  };
}
