import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { OPENAPI_PATH } from '../../src/http/requestValidation.js';

const { paths } = parse(readFileSync(OPENAPI_PATH, 'utf8'));

export const OPERATIONS = Object.entries(paths).flatMap(([path, pathItem]) =>
  ['get', 'post', 'put', 'patch', 'delete']
    .filter((method) => pathItem[method])
    .map((method) => {
      const { operationId, security = [] } = pathItem[method];
      return { operationId, method, path, security };
    }),
);

function encodeBody(body) {
  if (body === undefined) return {};
  if (Buffer.isBuffer(body)) return { contentType: 'image/jpeg', content: body };
  return { contentType: 'application/json', content: JSON.stringify(body) };
}

/** Sends `{ params?, query?, headers?, body? }` to an operation and reads the whole response. */
export async function callOperation(baseUrl, operationId, { params, query, headers, body }) {
  const { method, path } = OPERATIONS.find((operation) => operation.operationId === operationId);
  const encodeParameter = (_match, name) => encodeURIComponent(String(params[name]).toWellFormed());
  const url = new URL(path.replace(/\{(\w+)\}/g, encodeParameter), baseUrl);
  url.search = new URLSearchParams(query);
  const { contentType, content } = encodeBody(body);
  const response = await fetch(url, {
    method: method.toUpperCase(),
    headers: { ...(contentType && { 'Content-Type': contentType }), ...headers },
    body: content,
  });
  return { status: response.status, content: Buffer.from(await response.arrayBuffer()) };
}
