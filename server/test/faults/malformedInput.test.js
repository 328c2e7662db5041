import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createSquad } from '../support/factories.js';
import { OPENAPI_OPERATIONS } from '../support/openApiOperations.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildValidRequest, sendBuiltRequest } from '../support/validRequests.js';
import { MALFORMED_URL_VALUES, MALFORMED_VALUES } from './malformedValues.js';

const server = await setUpTestServer();

function listFieldSchemas({ allOf = [], properties = {} }) {
  return [...allOf.flatMap(listFieldSchemas), ...Object.entries(properties)];
}

/** Returns copies of `validValue` in which the value itself, or one nested value, is malformed. */
function listMalformedCopies(schema, validValue) {
  const nestedCopies =
    schema.type === 'array'
      ? listMalformedCopies(schema.items, validValue?.[0]).map((item) => [item])
      : listFieldSchemas(schema).flatMap(([name, fieldSchema]) =>
          listMalformedCopies(fieldSchema, validValue?.[name]).map((value) => ({
            ...validValue,
            [name]: value,
          })),
        );
  return [...MALFORMED_VALUES, ...nestedCopies];
}

function listMalformedBodies({ requestBody }, { body }) {
  const schema = requestBody?.content['application/json'].schema ?? {};
  const copies = listMalformedCopies(schema, body).map((copy) =>
    // A repeated operationId would be answered without reading the other fields.
    body?.operationId && copy?.operationId === body.operationId
      ? { ...copy, operationId: randomUUID() }
      : copy,
  );
  return [...copies, { ...body, padding: 'a'.repeat(300_000) }];
}

function replaceParameter({ path }, url, { name, in: location }, value) {
  const [pathname, search = ''] = url.split('?');
  if (location === 'path') {
    const index = path.split('/').indexOf(`{${name}}`);
    return `${pathname.split('/').with(index, value).join('/')}?${search}`;
  }
  const otherPairs = search.split('&').filter((pair) => pair && !pair.startsWith(`${name}=`));
  return `${pathname}?${[...otherPairs, `${name}=${value}`].join('&')}`;
}

function listMalformedRequests(operation, request) {
  const urls = (operation.parameters ?? []).flatMap((parameter) =>
    MALFORMED_URL_VALUES.map((value) => replaceParameter(operation, request.url, parameter, value)),
  );
  return [
    ...urls.map((url) => ({ ...request, url })),
    ...listMalformedBodies(operation, request).map((body) => ({ ...request, body })),
  ];
}

for (const operation of OPENAPI_OPERATIONS) {
  test(`${operation.operationId} never answers malformed input with a server error`, async () => {
    const buildRequest = async () =>
      buildValidRequest(server, await createSquad(server), operation);
    let requests = listMalformedRequests(operation, await buildRequest());
    const failures = [];

    for (let index = 0; index < requests.length; index += 1) {
      const { url, body } = requests[index];
      const response = await sendBuiltRequest(server, requests[index]);
      if (response.serverError) {
        failures.push({ url, body });
      }
      // An accepted write can use up the request's records, which would hide later failures.
      if (response.ok && operation.requestBody) {
        requests = listMalformedRequests(operation, await buildRequest());
      }
    }

    assert.deepEqual(failures, []);
  });
}
