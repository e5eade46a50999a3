/** Writes the data of the Licenses screen. Run it after a change to the dependencies. */
import { readFileSync, writeFileSync } from 'node:fs';

import { collectPackageCredits } from './collectPackageCredits';
import type { Credit } from './credit';

const OUTPUT_PATH = 'src/features/settings/about/credits.json';

function readNotice(name: string): string {
  return readFileSync(`scripts/licenses/notices/${name}.txt`, 'utf8');
}

function createFontCredit(name: string, packageName: string): Credit {
  const text = readFileSync(`node_modules/@expo-google-fonts/${packageName}/LICENSE_FONT`, 'utf8');
  return { name, summary: 'SIL Open Font License 1.1', text };
}

function describeCrowdData(authors: string, repository: string, version: string): string {
  return [
    `By ${authors}, and the crowd workers who wrote the questions (github.com/${repository}).`,
    'A filtered selection taught the assistant which questions to decline.',
    `Licensed under Creative Commons Attribution ${version}: creativecommons.org/licenses/by/${version}`,
  ].join('\n\n');
}

const trainingData: Credit[] = [
  {
    name: 'GSM8K',
    summary: 'Cobbe et al., 2021 · MIT',
    text: `Word problems from github.com/openai/grade-school-math.\n\n${readNotice('gsm8k')}`,
  },
  {
    name: 'DMath',
    summary: 'Kim et al., 2023 · MIT',
    text: `Word problems from github.com/JiwooKimAR/dmath.\n\n${readNotice('dmath')}`,
  },
  {
    name: 'CLINC150',
    summary: 'Larson et al., 2019 · CC BY 3.0',
    text: describeCrowdData('Larson et al., 2019', 'clinc/oos-eval', '3.0'),
  },
  {
    name: 'NLU Evaluation Data',
    summary: 'Liu, Eshghi, Swietojanski and Rieser, 2019 · CC BY 4.0',
    text: describeCrowdData(
      'Liu, Eshghi, Swietojanski and Rieser, 2019',
      'xliuhw/NLU-Evaluation-Data',
      '4.0',
    ),
  },
];

const fonts = [
  createFontCredit('Inter', 'inter'),
  createFontCredit('JetBrains Mono', 'jetbrains-mono'),
];

const nativeLibraries: Credit[] = [
  { name: 'ONNX Runtime', summary: 'MIT', text: readNotice('onnxruntime') },
  { name: 'Skia', summary: 'BSD-3-Clause', text: readNotice('skia') },
  {
    name: 'SQLite',
    summary: 'Public domain',
    text: 'Its authors have dedicated SQLite to the public domain.',
  },
];

function getSortKey({ name }: Credit): string {
  return name.replace(/^@/, '').toLowerCase();
}

const libraries = [...nativeLibraries, ...collectPackageCredits(process.cwd())].sort((a, b) =>
  getSortKey(a) < getSortKey(b) ? -1 : 1,
);

/** Joins the hard-wrapped lines of each paragraph, so that it wraps to the screen. */
function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

// Most licenses differ only in their copyright line, so each paragraph is stored once.
const paragraphs: string[] = [];

function getParagraphIndex(paragraph: string): number {
  if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
  return paragraphs.indexOf(paragraph);
}

const sections = Object.entries({
  'Training data': trainingData,
  Fonts: fonts,
  Libraries: libraries,
}).map(([title, credits]) => ({
  title,
  credits: credits.map(({ name, summary, text }) => ({
    name,
    summary,
    paragraphIndexes: splitParagraphs(text).map(getParagraphIndex),
  })),
}));

writeFileSync(OUTPUT_PATH, JSON.stringify({ sections, paragraphs }));
console.log(`Wrote ${libraries.length} library credits to ${OUTPUT_PATH}`);
