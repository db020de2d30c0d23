import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import swiftGrammar from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ swift: swiftGrammar });

export function listSwiftFiles() {
  return ['modules', 'targets'].flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((fileName) => fileName.endsWith('.swift'))
      .map((fileName) => path.join(directory, fileName)),
  );
}

function listNodes(node) {
  return [node, ...node.children().flatMap(listNodes)];
}

/** The parser marks skipped text as ERROR, and inserts a missing token as a zero-width node. */
export function findSyntaxErrorLines(source) {
  return listNodes(parse('swift', source).root())
    .filter((node) => node.kind() === 'ERROR' || node.text() === '')
    .map((node) => node.range().start.line + 1);
}

/** Returns the top-level structs of a file as `{ structName: { propertyName: 'SwiftType' } }`. */
export function readStructs(filePath) {
  const root = parse('swift', readFileSync(filePath, 'utf8')).root();
  const structs = root
    .children()
    .filter((node) => node.field('declaration_kind')?.text() === 'struct');
  return Object.fromEntries(
    structs.map((struct) => [struct.field('name').text(), getPropertyTypes(struct)]),
  );
}

function getPropertyTypes(struct) {
  const properties = struct
    .field('body')
    .children()
    .filter((node) => node.kind() === 'property_declaration');
  return Object.fromEntries(
    properties.map((property) => {
      const annotation = property.find({ rule: { kind: 'type_annotation' } });
      return [property.field('name').text(), annotation?.text().replace(/^:\s*/, '')];
    }),
  );
}
