import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export const ANDROID_MAIN = 'android/app/src/main';
export const ANDROID_RESOURCES = `${ANDROID_MAIN}/res`;
export const IOS_APP = 'ios/Stockdays';
export const IOS_ASSET_CATALOG = `${IOS_APP}/Images.xcassets`;

/** Read access to a project tree. Paths are relative to its root and use `/`. */
export interface ProjectFiles {
  /** Also true for a directory. */
  hasFile(filePath: string): boolean;
  readBytes(filePath: string): Buffer;
  readText(filePath: string): string;
  /** Returns every file under `directory`, recursively. */
  listFiles(directory: string): string[];
}

export function toRelativePath(root: string, absolutePath: string): string {
  return path.relative(root, absolutePath).replaceAll(path.sep, '/');
}

export function createProjectFiles(root: string): ProjectFiles {
  return {
    hasFile: filePath => existsSync(path.join(root, filePath)),
    readBytes: filePath => readFileSync(path.join(root, filePath)),
    readText: filePath => readFileSync(path.join(root, filePath), 'utf8'),
    listFiles: directory =>
      readdirSync(path.join(root, directory), {
        recursive: true,
        withFileTypes: true,
      })
        .filter(entry => entry.isFile())
        .map(entry =>
          toRelativePath(root, path.join(entry.parentPath, entry.name)),
        ),
  };
}

export const projectFiles = createProjectFiles(PROJECT_ROOT);
