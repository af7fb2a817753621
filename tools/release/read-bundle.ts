import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { listFiles } from './list-files';
import type { BundleFacts } from './release-facts';

const sourceMapSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ sources: v.array(v.string()) }),
);

function readSourcePaths(sourceMapPath: string): string[] {
  const { sources } = v.parse(sourceMapSchema, fs.readFileSync(sourceMapPath, 'utf8'));
  return sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
}

/** Reads the bundle of `platform` from the output of `expo export --source-maps`. */
export function readBundle(exportDirectory: string, platform: string): BundleFacts {
  const filePaths = listFiles(path.join(exportDirectory, '_expo/static/js', platform));
  const bundlePaths = filePaths.filter((filePath) => !filePath.endsWith('.map'));
  return {
    sourcePaths: bundlePaths.flatMap((bundlePath) => readSourcePaths(`${bundlePath}.map`)),
    content: Buffer.concat(bundlePaths.map((bundlePath) => fs.readFileSync(bundlePath))),
  };
}
