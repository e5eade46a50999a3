import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const BINARY_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

function getBinaryPath(): string {
  const relativePath = BINARY_PATHS[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermes-engine-cli has no binary for platform ${process.platform}`);
  }
  return path.join(path.dirname(require.resolve('hermes-engine-cli/package.json')), relativePath);
}

/** Bundles `entrySource` and lowers the syntax that this version of Hermes lacks. */
function buildScript(entrySource: string): string {
  const { outputFiles } = buildSync({
    stdin: { contents: entrySource, resolveDir: process.cwd() },
    bundle: true,
    write: false,
    target: 'es2020',
    supported: { 'async-await': false, 'async-generator': false, 'for-await': false },
  });
  const transformed = transformSync(outputFiles[0].text, {
    babelrc: false,
    configFile: false,
    compact: false,
    sourceType: 'script',
    plugins: [
      '@babel/plugin-transform-class-properties',
      '@babel/plugin-transform-classes',
      '@babel/plugin-transform-block-scoping',
    ],
  });
  if (!transformed?.code) throw new Error('Babel returned no code for the Hermes bundle');
  return transformed.code;
}

/** Runs `entrySource`, which prints one JSON value, on the Hermes VM and returns that value. */
export function runOnHermes<Result>(entrySource: string): Result {
  const directory = mkdtempSync(path.join(tmpdir(), 'hermes-'));
  try {
    const scriptPath = path.join(directory, 'script.js');
    writeFileSync(scriptPath, buildScript(entrySource));
    const { error, status, stdout, stderr } = spawnSync(getBinaryPath(), ['-O', '-w', scriptPath], {
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    if (error !== undefined) throw error;
    if (status !== 0) throw new Error(`Hermes exited with status ${status}: ${stderr}`);
    return JSON.parse(stdout);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
