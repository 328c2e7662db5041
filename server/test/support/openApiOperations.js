import { fileURLToPath } from 'node:url';

import { dereference } from '@apidevtools/json-schema-ref-parser';

const { paths } = await dereference(fileURLToPath(new URL('../../openapi.yaml', import.meta.url)));

/** Every operation of openapi.yaml, with its `method` and `path`. */
export const OPENAPI_OPERATIONS = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({ ...operation, method, path })),
);
