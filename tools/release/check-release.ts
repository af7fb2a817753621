import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { getPackageJson } from 'expo/config';

import { findViolations } from './find-violations';
import { readBundle } from './read-bundle';
import { readNativeProject } from './read-native-project';
import type { ReleaseFacts } from './release-facts';
import { PROJECT_DIRECTORY, runExpo } from './run-expo';

/** Only searched for in the bundles. Nothing requests it. */
const SAMPLE_CATALOG_URL = 'https://release-check.invalid/catalog/';
/**
 * Metro caches inlined variables in the temporary directory without keying on their values. A
 * directory of its own keeps SAMPLE_CATALOG_URL out of later builds.
 */
const CACHE_DIRECTORY = path.join(os.tmpdir(), 'air-fryer-release-check-cache');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** Works on a copy, because `expo prebuild` also rewrites package.json. */
function generateNativeProject(outputDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    const sourcePath = path.join(PROJECT_DIRECTORY, name);
    fs.cpSync(sourcePath, path.join(outputDirectory, name), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  fs.symlinkSync(modulesDirectory, path.join(outputDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', outputDirectory, '--no-install']);
}

/** Without tree shaking, which is slow and can only remove modules from the web bundle. */
function exportBundles(outputDirectory: string): ReleaseFacts['bundles'] {
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  runExpo(['export', '--platform', 'all', '--source-maps', '--output-dir', outputDirectory], {
    EXPO_PUBLIC_CATALOG_URL: SAMPLE_CATALOG_URL,
    TMPDIR: CACHE_DIRECTORY,
    TEMP: CACHE_DIRECTORY,
  });
  return {
    android: readBundle(outputDirectory, 'android'),
    ios: readBundle(outputDirectory, 'ios'),
    web: readBundle(outputDirectory, 'web'),
  };
}

async function collectFacts(): Promise<ReleaseFacts> {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'release-check-'));
  const prebuildDirectory = path.join(temporaryDirectory, 'prebuild');
  try {
    generateNativeProject(prebuildDirectory);
    return {
      ...(await readNativeProject(prebuildDirectory)),
      bundles: exportBundles(path.join(temporaryDirectory, 'export')),
      catalogUrl: SAMPLE_CATALOG_URL,
      packageScripts: getPackageJson(PROJECT_DIRECTORY).scripts,
    };
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}

async function checkRelease(): Promise<void> {
  console.log('Generating the native projects and bundling for Android, iOS and the web.');
  const violations = findViolations(await collectFacts());
  if (violations.length === 0) {
    console.log('The release check passed.');
    return;
  }
  console.error(['The release check failed:', ...violations].join('\n- '));
  process.exitCode = 1;
}

void checkRelease();
