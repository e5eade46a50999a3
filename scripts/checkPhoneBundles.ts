// Checks the output of `npm run export:phone` and prints the size of each bundle and its assets.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const MODEL_PATH = 'assets/model/assistant.onnx';

const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(dev|test|e2e|scripts|training)\//,
  /\.test\.tsx?$/,
  /\/node_modules\/(react-native-web|react-dom|onnxruntime-web|canvaskit-wasm|better-sqlite3|mathjs)\//,
];

interface PlatformExport {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths: string[]): string {
  const byteCount = [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(EXPORT_DIRECTORY, relativePath)).size)
    .reduce((total, size) => total + size, 0);
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

function checkPlatformExport(platform: string, { bundle, assets }: PlatformExport): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  assert(sources.includes('/src/Root.tsx'), `${platform}: the source map lacks /src/Root.tsx`);
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );
  assert.deepEqual(forbiddenSources, [], `${platform}: the bundle holds development or web code`);

  const modelAsset = assets.find((asset) => asset.ext === 'onnx');
  assert(modelAsset, `${platform}: the export has no .onnx asset`);
  assert(
    readFileSync(path.join(EXPORT_DIRECTORY, modelAsset.path)).equals(readFileSync(MODEL_PATH)),
    `${platform}: the exported model differs from ${MODEL_PATH}`,
  );

  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: Hermes bundle ${formatTotalSize([bundle])}, assets ${assetSize}`);
}

const { fileMetadata } = readExportedJson<{ fileMetadata: Record<string, PlatformExport> }>(
  'metadata.json',
);
for (const platform of ['android', 'ios']) checkPlatformExport(platform, fileMetadata[platform]);
