import { fileURLToPath } from 'node:url';

import OpenApiValidator from 'express-openapi-validator';

import { isValidTimeZone } from '../utils/time.js';

export function createOpenApiValidator({ validateResponses = false }) {
  return OpenApiValidator.middleware({
    apiSpec: fileURLToPath(new URL('../../openapi.yaml', import.meta.url)),
    $refParser: { mode: 'dereference' },
    // 'full' refuses impossible dates such as 30 February.
    ajvFormats: { mode: 'full' },
    formats: { 'time-zone': { type: 'string', validate: isValidTimeZone } },
    validateResponses,
    // `authenticate` checks the bearer token.
    validateSecurity: false,
    fileUploader: false,
  });
}
