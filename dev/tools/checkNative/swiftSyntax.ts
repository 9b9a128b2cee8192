import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { findFiles } from './project';
import { runCheck } from './runCheck';

registerDynamicLanguage({ swift });

/** The parser marks unexpected text as ERROR, and inserts an empty node for a missing token. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findErrorNodes);
}

/** Returns the line number, from 1, of each syntax error in the Swift `source`. */
export function findSyntaxErrorLines(source: string): number[] {
  return findErrorNodes(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}

export function checkSwiftSyntax(prebuildDirectory: string): void {
  const filePaths = ['ios', 'modules', 'targets'].flatMap((directoryName) =>
    findFiles(path.join(prebuildDirectory, directoryName), '.swift'),
  );

  runCheck(`swift: ${filePaths.length} files have valid syntax`, () => {
    const errorLocations = filePaths.flatMap((filePath) =>
      findSyntaxErrorLines(readFileSync(filePath, 'utf8')).map(
        (line) => `${path.relative(prebuildDirectory, filePath)}:${line}`,
      ),
    );
    assert.deepEqual(errorLocations, []);
  });
}
