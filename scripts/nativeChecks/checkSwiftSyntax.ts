import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { listFiles, MODULE_DIRECTORY, readText } from './projectFiles';
import type { SgNode } from '@ast-grep/napi';

/** tree-sitter recovers with an ERROR node, or by inserting an empty token. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findSyntaxErrors);
}

export function checkSwiftSyntax(): string[] {
  registerDynamicLanguage({ swift });
  return ['ios/Otolog', `${MODULE_DIRECTORY}/ios`]
    .flatMap((directory) => listFiles(directory, '.swift'))
    .flatMap((filePath) =>
      findSyntaxErrors(parse('swift', readText(filePath)).root()).map(
        (node) => `${filePath}:${node.range().start.line + 1} does not parse`,
      ),
    );
}
