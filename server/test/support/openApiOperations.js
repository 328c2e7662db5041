import { readFileSync } from 'node:fs';

import YAML from 'yaml';

function readYaml(relativePath) {
  return YAML.parse(readFileSync(new URL(`../../${relativePath}`, import.meta.url), 'utf8'));
}

/** Returns every operation of openapi.yaml, with its `method` and `path`. */
export function listOpenApiOperations() {
  return Object.entries(readYaml('openapi.yaml').paths).flatMap(([path, { $ref }]) => {
    const [file, key] = $ref.split('#/paths/');
    return Object.entries(readYaml(file).paths[key]).map(([method, operation]) => ({
      ...operation,
      method,
      path,
    }));
  });
}
