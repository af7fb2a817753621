import fs from 'node:fs';
import path from 'node:path';

function writeFileIfChanged(filePath: string, content: Buffer): void {
  if (fs.existsSync(filePath) && fs.readFileSync(filePath).equals(content)) return;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  // Renaming is atomic, so an interrupted build leaves no truncated file for the next to reuse.
  const temporaryPath = `${filePath}.tmp`;
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, filePath);
}

/** Makes `directory` hold exactly `contentsByPath`. Unchanged files keep their timestamps. */
export function syncDirectory(directory: string, contentsByPath: Map<string, Buffer>): void {
  const expectedPaths = new Set<string>();
  for (const [relativePath, content] of contentsByPath) {
    const filePath = path.join(directory, relativePath);
    expectedPaths.add(filePath);
    writeFileIfChanged(filePath, content);
  }
  for (const entry of fs.readdirSync(directory, { recursive: true, withFileTypes: true })) {
    const filePath = path.join(entry.parentPath, entry.name);
    if (entry.isFile() && !expectedPaths.has(filePath)) fs.rmSync(filePath);
  }
}
