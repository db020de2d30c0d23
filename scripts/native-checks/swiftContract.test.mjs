import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { parse } from 'yaml';
import { readStructs } from './parseSwift.mjs';

const API_CLIENT_PATH = 'targets/_shared/ApiClient.swift';
const SCALAR_TYPES = { string: 'String', integer: 'Int', number: 'Double', boolean: 'Bool' };
// Timestamps that Swift passes on without parsing.
const TEXT_TIMESTAMP_PROPERTIES = ['occurredAt'];

const { paths, components } = parse(readFileSync('server/openapi.yaml', 'utf8'));

/** Follows a $ref, and gives the schema its component name as `title`. */
function resolveSchema(schema) {
  if (!schema.$ref) return schema;
  const title = schema.$ref.split('/').at(-1);
  return { ...components.schemas[title], title };
}

function getSwiftType(propertyName, schema) {
  if (schema.type === 'object') return schema.title;
  if (schema.type === 'array')
    return `[${getSwiftType(propertyName, resolveSchema(schema.items))}]`;
  const isDate = schema.format === 'date-time' && !TEXT_TIMESTAMP_PROPERTIES.includes(propertyName);
  return isDate ? 'Date' : SCALAR_TYPES[schema.type];
}

function getExpectedProperties({ properties, required }) {
  return Object.fromEntries(
    Object.entries(properties).map(([name, property]) => {
      const schema = resolveSchema(property);
      const isOptional = schema.nullable || !required.includes(name);
      return [name, getSwiftType(name, schema) + (isOptional ? '?' : '')];
    }),
  );
}

function listObjectSchemas(reference) {
  const schema = resolveSchema(reference);
  if (schema.type === 'array') return listObjectSchemas(schema.items);
  if (schema.type !== 'object') return [];
  return [schema, ...Object.values(schema.properties).flatMap(listObjectSchemas)];
}

describe('Swift API models', () => {
  it('have the fields, types and optionality of openapi.yaml', () => {
    const schemas = [
      paths['/summary'].get.responses[200],
      paths['/clock-actions'].post.requestBody,
    ].flatMap(({ content }) => listObjectSchemas(content['application/json'].schema));
    const expectedStructs = Object.fromEntries(
      schemas.map((schema) => [schema.title, getExpectedProperties(schema)]),
    );

    assert.deepEqual(readStructs('targets/_shared/ApiModels.swift'), expectedStructs);
  });

  it('read only fields that a Problem has', () => {
    const expectedProperties = getExpectedProperties(components.schemas.Problem);

    for (const [name, swiftType] of Object.entries(readStructs(API_CLIENT_PATH).Problem)) {
      assert.equal(swiftType, expectedProperties[name], `Problem.${name}`);
    }
  });

  it('cover every path that ApiClient requests', () => {
    const matches = readFileSync(API_CLIENT_PATH, 'utf8').matchAll(/makeRequest\(path: "(.+?)"\)/g);

    assert.deepEqual(
      [...matches].map(([, path]) => `/${path}`),
      ['/summary', '/clock-actions'],
    );
  });
});
