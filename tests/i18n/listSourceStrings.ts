import path from 'node:path';

import ts from 'typescript';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Returns each text that `template` can produce, according to the literal types of its parts. */
function expandTemplate(template: ts.TemplateExpression, checker: ts.TypeChecker): string[] {
  let texts = [template.head.text];
  for (const { expression, literal } of template.templateSpans) {
    const type = checker.getTypeAtLocation(expression);
    const values = (type.isUnion() ? type.types : [type]).filter((member) =>
      member.isStringLiteral(),
    );
    texts = texts.flatMap((text) => values.map(({ value }) => text + value + literal.text));
  }
  return texts;
}

/** Returns the string literals of `src/`, and the expansions of its templates that contain a dot. */
export function listSourceStrings(): Set<string> {
  const { config } = ts.readConfigFile(path.join(ROOT_DIRECTORY, 'tsconfig.json'), ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    { ...config, include: ['src'] },
    ts.sys,
    ROOT_DIRECTORY,
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const strings = new Set<string>();

  function visitNode(node: ts.Node) {
    if (ts.isStringLiteral(node)) strings.add(node.text);
    if (ts.isTemplateExpression(node) && node.head.text.includes('.')) {
      expandTemplate(node, checker).forEach((text) => strings.add(text));
    }
    node.forEachChild(visitNode);
  }

  fileNames.forEach((fileName) => visitNode(program.getSourceFile(fileName)));
  return strings;
}
