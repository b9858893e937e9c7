import type { FileLocation, FileReader, FileSystemAdapter } from '../adapters/file-system.ts';

export async function withFileReader<Result>(
  fileSystem: FileSystemAdapter,
  location: FileLocation,
  readFile: (file: FileReader) => Promise<Result>,
): Promise<Result> {
  const file = await fileSystem.openReader(location);
  try {
    return await readFile(file);
  } finally {
    await file.close();
  }
}
