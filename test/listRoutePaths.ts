import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the URL path of every file in src/app, with parameters left as `[id]`. */
export function listRoutePaths(): string[] {
  return readdirSync(path.join(__dirname, '../src/app'), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) => `/${filePath.split(path.sep).join('/')}`)
    .map((urlPath) => urlPath.replace('/(tabs)', '').replace(/(index)?\.tsx$/, ''));
}
