import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { findSyntaxErrorLines, listSwiftFiles } from './parseSwift.mjs';

describe('findSyntaxErrorLines', () => {
  it('reports an unexpected token', () => {
    assert.notDeepEqual(findSyntaxErrorLines('let count = = 1 )\n'), []);
  });

  it('reports a missing closing brace', () => {
    assert.notDeepEqual(findSyntaxErrorLines('struct Shift {\n  let id: String\n'), []);
  });
});

describe('Swift syntax', () => {
  for (const filePath of listSwiftFiles()) {
    it(`parses ${filePath}`, () => {
      assert.deepEqual(findSyntaxErrorLines(readFileSync(filePath, 'utf8')), []);
    });
  }
});
