import { join, relative } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

const APP = join(import.meta.dirname, '..');

/** What a JSX child draws when one of its conditions fails. */
function failedConditions(node) {
  if (ts.isParenthesizedExpression(node)) return failedConditions(node.expression);
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(failedConditions);
  const isAnd =
    ts.isBinaryExpression(node) && node.operatorToken.kind === ts.SyntaxKind.AmpersandAmpersandToken;
  return isAnd ? [node.left, ...failedConditions(node.right)] : [];
}

const LAYOUTS = /^(View|Column|Row|Words|Card)$/;

const isInLayout = ({ parent }) =>
  ts.isJsxElement(parent) && LAYOUTS.test(parent.openingElement.tagName.getText());

const describeNode = (node) => `${relative(APP, node.getSourceFile().fileName)}: "${node.getFullText()}"`;

// A View refuses text. Only a dev build says so, and the browser tests run a release.
test(
  'no layout holds bare text, and no condition can draw an empty string or a zero',
  { timeout: 180_000 },
  () => {
    const { fileNames, options } = ts.getParsedCommandLineOfConfigFile(
      join(APP, 'tsconfig.json'),
      {},
      ts.sys,
    );
    const program = ts.createProgram(fileNames, options);
    const checker = program.getTypeChecker();
    const strays = [checker.getStringLiteralType(''), checker.getNumberLiteralType(0)];

    const [conditions, bare] = [[], []];
    function visit(node) {
      const isText = ts.isJsxText(node)
        ? !node.containsOnlyTriviaWhiteSpaces
        : ts.isJsxExpression(node) && node.expression && ts.isStringLiteralLike(node.expression);
      if (isText && isInLayout(node)) bare.push(node);
      if (ts.isJsxExpression(node) && node.expression && !ts.isJsxAttribute(node.parent))
        conditions.push(...failedConditions(node.expression));
      ts.forEachChild(node, visit);
    }
    for (const name of fileNames) visit(program.getSourceFile(name));

    const leaks = conditions.filter((node) =>
      strays.some((stray) => checker.isTypeAssignableTo(stray, checker.getTypeAtLocation(node))),
    );
    expect(conditions.length).toBeGreaterThan(100);
    expect([...bare, ...leaks].map(describeNode)).toEqual([]);
  },
);
