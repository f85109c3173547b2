import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listTexts, removePluralSuffix } from '@/test/translationTexts';

const SOURCE_DIRECTORIES = ['app', 'components', 'documents', 'i18n'];

function readSourceText() {
  return SOURCE_DIRECTORIES.map((directory) => path.join(__dirname, '..', directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

/** Converts each template literal that builds a key, such as `terms.units.${unit}`, to a pattern. */
function listTemplatePatterns(sourceText: string) {
  return [...sourceText.matchAll(/`([a-z]\w*\.[\w.]*\$\{[^`]*)`/g)].map(([, template]) => {
    const fixedParts = template.split(/\$\{.*?\}/).map((part) => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${fixedParts.join('[^.]+')}$`);
  });
}

it('uses every translation key in the source', () => {
  const sourceText = readSourceText();
  const literalKeys = new Set(sourceText.match(/(?<=['"])[a-z]\w*\.[\w.+-]+(?=['"])/g));
  const patterns = listTemplatePatterns(sourceText);

  const unusedKeys = Object.keys(listTexts('en'))
    .map(removePluralSuffix)
    .filter((key) => !literalKeys.has(key) && !patterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
