/** Holds the fake API, and the app's requests to it, to server/openapi.yaml. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import YAML from 'yaml';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const JSON_SCHEMA_POINTER = 'content/application~1json/schema';

export function readContractFile(relativePath) {
  return YAML.parse(readFileSync(path.join(SERVER_DIRECTORY, relativePath), 'utf8'));
}

const ajv = addFormats(new Ajv({ strict: false, formats: { 'time-zone': true } }));
for (const fileName of readdirSync(path.join(SERVER_DIRECTORY, 'openapi'))) {
  ajv.addSchema(readContractFile(`openapi/${fileName}`), `file:///openapi/${fileName}`);
}

const routes = Object.entries(readContractFile('openapi.yaml').paths).flatMap(
  ([template, { $ref }]) => {
    const [file, key] = $ref.slice('./'.length).split('#/paths/');
    const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    return Object.entries(ajv.schemas[`file:///${file}`].schema.paths[key]).map(
      ([method, operation]) => ({
        ...operation,
        method,
        pattern,
        successStatus: Number(Object.keys(operation.responses)[0]),
        pointer: `file:///${file}#/paths/${key}/${method}`,
      }),
    );
  },
);

const violations = [];

function checkValue(description, schemaPointer, value) {
  const validate = ajv.getSchema(schemaPointer);
  if (!validate(value)) {
    violations.push(`${description}: ${ajv.errorsText(validate.errors)}`);
  }
}

export function findRoute(method, url) {
  const route = routes.find(
    (candidate) => candidate.method === method && candidate.pattern.test(url),
  );
  if (!route) {
    violations.push(`${method} ${url} is not in openapi.yaml`);
  }
  return route;
}

export function checkRequestBody({ operationId, requestBody, pointer }, body) {
  if (requestBody) {
    checkValue(`${operationId} request`, `${pointer}/requestBody/${JSON_SCHEMA_POINTER}`, body);
  }
}

export function checkResponseBody({ operationId, responses, successStatus, pointer }, body) {
  if (responses[successStatus].content?.['application/json']) {
    checkValue(
      `${operationId} response`,
      `${pointer}/responses/${successStatus}/${JSON_SCHEMA_POINTER}`,
      body,
    );
  }
}

/** Returns and clears the violations. The test setup requires none after each test. */
export function takeContractViolations() {
  return violations.splice(0);
}
