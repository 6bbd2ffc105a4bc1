import { projectFiles, type ProjectFiles } from '../projectFiles';

/** Returns the project with the content of one file replaced or added, in memory. */
export function writeFile(
  targetPath: string,
  content: string | Buffer,
): ProjectFiles {
  const readBytes = (filePath: string): Buffer =>
    filePath === targetPath
      ? Buffer.from(content)
      : projectFiles.readBytes(filePath);
  return {
    hasFile: filePath =>
      filePath === targetPath || projectFiles.hasFile(filePath),
    readBytes,
    readText: filePath => readBytes(filePath).toString(),
    listFiles: directory => [
      ...projectFiles.listFiles(directory).filter(path => path !== targetPath),
      ...(targetPath.startsWith(`${directory}/`) ? [targetPath] : []),
    ],
  };
}

/** Returns the project with the first match of `pattern` in one file replaced, in memory. */
export function editFile(
  targetPath: string,
  pattern: string | RegExp,
  replacement: string,
): ProjectFiles {
  const text = projectFiles.readText(targetPath);
  return writeFile(targetPath, text.replace(pattern, replacement));
}

/** Returns the project without one file, in memory. */
export function removeFile(targetPath: string): ProjectFiles {
  return {
    ...projectFiles,
    hasFile: filePath =>
      filePath !== targetPath && projectFiles.hasFile(filePath),
    listFiles: directory =>
      projectFiles.listFiles(directory).filter(path => path !== targetPath),
  };
}
