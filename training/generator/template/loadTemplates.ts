import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { TrainingExample } from '../trainingExample';
import { EMPTY_SCOPE, parseTemplateFile, type Scope, type Template } from './parseTemplateFile';
import type { Random } from './random';
import { renderTemplate } from './renderTemplate';

function listTemplateFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.txt'))
    .sort();
}

/**
 * Loads every .txt file under directory. A file whose name starts with `_` holds definitions,
 * which the files in its own directory and in the subdirectories inherit.
 */
export function loadTemplates(directory: string): Template[] {
  const fileNames = listTemplateFiles(directory);
  const isDefinitionFile = (fileName: string): boolean => path.basename(fileName).startsWith('_');
  const parseFile = (fileName: string, scope: Scope): ReturnType<typeof parseTemplateFile> =>
    parseTemplateFile(fileName, readFileSync(path.join(directory, fileName), 'utf8'), scope);

  function loadScope(subdirectory: string): Scope {
    const parentScope = subdirectory === '.' ? EMPTY_SCOPE : loadScope(path.dirname(subdirectory));
    return fileNames
      .filter((fileName) => isDefinitionFile(fileName) && path.dirname(fileName) === subdirectory)
      .reduce((scope, fileName) => parseFile(fileName, scope).scope, parentScope);
  }

  return fileNames
    .filter((fileName) => !isDefinitionFile(fileName))
    .flatMap((fileName) => parseFile(fileName, loadScope(path.dirname(fileName))).templates);
}

/** Returns a function that renders one template, selected in proportion to its weight. */
export function createExampleSampler(templates: Template[]): (random: Random) => TrainingExample {
  const maxWeight = Math.max(...templates.map(({ weight }) => weight));
  return (random) => {
    let template = random.pick(templates);
    while (!random.nextBoolean(template.weight / maxWeight)) template = random.pick(templates);
    return renderTemplate(template, random);
  };
}
