import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';

const SOURCE_DIRECTORIES = ['app', 'components', 'services'];
/** The name of a prop, property, variable or function that holds classes. */
const CLASS_DECLARATION_PATTERN = /className$|_CLASSES$/i;

/** A string in a comparison, an index or a call selects classes, and is not one. */
function isSelector(node: ts.Node): boolean {
  const isComparison = ts.isBinaryExpression(node) && node.operatorToken.getText().endsWith('==');
  return (
    isComparison || ts.isElementAccessExpression(node) || ts.isCallExpression(node) || ts.isTypeNode(node)
  );
}

function listClassNames(filePath: string): string[] {
  const classNames: string[] = [];

  function visitNode(node: ts.Node, isInClassDeclaration: boolean): void {
    if (isInClassDeclaration && (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))) {
      classNames.push(...node.text.split(/\s+/).filter(Boolean));
    }
    const declaredName = (node as ts.NamedDeclaration).name?.getText() ?? '';
    const holdsClasses =
      CLASS_DECLARATION_PATTERN.test(declaredName) || (isInClassDeclaration && !isSelector(node));
    node.forEachChild((child) => visitNode(child, holdsClasses));
  }

  visitNode(
    ts.createSourceFile(filePath, readFileSync(filePath, 'utf8'), ts.ScriptTarget.Latest, true),
    false,
  );
  return classNames;
}

const stylesheet = execFileSync('npx', ['tailwindcss', '--input', 'global.css', '--no-autoprefixer'], {
  env: { ...process.env, NATIVEWIND_OS: 'android' },
  stdio: 'pipe',
});
const { rules = {} } = cssToReactNativeRuntime(stylesheet);

function findDefect(className: string): string | null {
  const rule = rules[className];
  if (!rule) return 'has no native rule';
  if (rule.warnings?.length) return 'sets a property or value that only the web supports';
  if (className.includes('[transform:')) return 'sets a transform prop instead of a style';
  if (rule.variables || rule.animation || rule.container)
    return 'remounts its view when added after mounting';
  return null;
}

const usages = ts.sys
  .readDirectory('.', ['.ts', '.tsx'], ['**/*.test.*'], SOURCE_DIRECTORIES)
  .flatMap((filePath) => listClassNames(filePath).map((className) => ({ filePath, className })));
const defects = usages.flatMap(({ filePath, className }) => {
  const defect = findDefect(className);
  return defect ? `${filePath}: "${className}" ${defect}` : [];
});

assert.notEqual(usages.length, 0, `no class was found in ${SOURCE_DIRECTORIES.join(', ')}`);
assert.deepEqual(defects, []);
console.log(`${new Set(usages.map(({ className }) => className)).size} classes compile to native styles`);
