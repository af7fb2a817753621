import fs from 'node:fs';
import path from 'node:path';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import { listFiles } from './list-files';
import type { NativeProjectFacts } from './release-facts';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
const MANIFEST_PATH_SUFFIX = path.join('src', 'main', 'AndroidManifest.xml');

async function readPermissionElements(manifestPath: string) {
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
}

/** Merges permissions as Gradle does. Maven dependencies are out of reach without the SDK. */
export async function readAndroidPermissions(
  appManifestPath: string,
  modulesDirectory: string,
): Promise<string[]> {
  const libraryManifestPaths = listFiles(modulesDirectory)
    .filter((filePath) => filePath.endsWith(MANIFEST_PATH_SUFFIX))
    // readAndroidManifestAsync rejects the empty manifest that many libraries have.
    .filter((filePath) => fs.readFileSync(filePath, 'utf8').includes('<uses-permission'));
  const libraryElements = await Promise.all(libraryManifestPaths.map(readPermissionElements));
  const permissions = new Set(libraryElements.flat().map(({ $ }) => $['android:name']));

  for (const { $: attributes } of await readPermissionElements(appManifestPath)) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions];
}

async function readAndroidSettings(
  manifestPath: string,
): Promise<NativeProjectFacts['androidSettings']> {
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath));
  const metaData = application['meta-data'] ?? [];
  return {
    ...application.$,
    ...Object.fromEntries(metaData.map(({ $ }) => [$['android:name'], $['android:value']])),
  };
}

/** `reference` has the form "@xml/name". */
function readXmlResource(manifestPath: string, reference: string): string {
  return fs.readFileSync(path.join(manifestPath, '../res', `${reference.slice(1)}.xml`), 'utf8');
}

/** Reads the android/ and ios/ directories that `expo prebuild` wrote in `projectDirectory`. */
export async function readNativeProject(projectDirectory: string): Promise<NativeProjectFacts> {
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
  const modulesDirectory = path.join(projectDirectory, 'node_modules');
  const androidSettings = await readAndroidSettings(manifestPath);
  const rulesReference = androidSettings['android:dataExtractionRules'];
  const infoPlist = fs.readFileSync(IOSConfig.Paths.getInfoPlistPath(projectDirectory), 'utf8');

  return {
    androidPermissions: await readAndroidPermissions(manifestPath, modulesDirectory),
    androidSettings,
    dataExtractionRules: rulesReference ? readXmlResource(manifestPath, rulesReference) : '',
    iosUsageKeys: infoPlist.match(/\w+UsageDescription/g) ?? [],
    fileNames: ['android', 'ios']
      .flatMap((platform) => listFiles(path.join(projectDirectory, platform)))
      .map((filePath) => path.basename(filePath)),
  };
}
