import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { Credit } from './credit';

/** Dependencies of Expo and React Native that run only on the developer's machine. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime)|@expo\/(cli|config|env|fingerprint|local-build|metro$|metro-config|plist|prebuild)|@jest\/|@react-native\/(codegen|community-cli|gradle)|@testing-library\/|@types\/|babel-|expo-modules-autolinking|hermes-compiler|jest-|metro-(?!runtime)|yargs$)/;
const LICENSE_FILE_PATTERN = /^licen[cs]e(\.(md|txt))?$/i;

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

function readManifest(packageDirectory: string): PackageManifest {
  return JSON.parse(readFileSync(join(packageDirectory, 'package.json'), 'utf8'));
}

function resolvePackageDirectory(name: string, fromDirectory: string): string {
  const candidateDirectory = join(fromDirectory, 'node_modules', name);
  if (existsSync(candidateDirectory)) return candidateDirectory;
  if (dirname(fromDirectory) === fromDirectory) throw new Error(`Package ${name} is not installed`);
  return resolvePackageDirectory(name, dirname(fromDirectory));
}

function createCredit(packageDirectory: string): Credit {
  const { name, license = 'See the text', author } = readManifest(packageDirectory);
  const fileName = readdirSync(packageDirectory).find((file) => LICENSE_FILE_PATTERN.test(file));
  const authorName = typeof author === 'object' ? author.name : author?.replace(/\s*[<(].*/, '');
  const text = fileName
    ? readFileSync(join(packageDirectory, fileName), 'utf8')
    : `Released by ${authorName ?? 'its authors'} under the ${license} license.`;
  return { name, summary: license, text };
}

/** Returns a credit for each direct and indirect runtime dependency of the project. */
export function collectPackageCredits(projectDirectory: string): Credit[] {
  const creditsByName = new Map<string, Credit>();
  const pendingDirectories = [projectDirectory];
  for (const directory of pendingDirectories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (creditsByName.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
      const packageDirectory = resolvePackageDirectory(name, directory);
      creditsByName.set(name, createCredit(packageDirectory));
      pendingDirectories.push(packageDirectory);
    }
  }
  return [...creditsByName.values()];
}
