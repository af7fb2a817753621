import type { ReleaseFacts } from './release-facts';

/** Each entry needs a matching statement in the privacy policy and in docs/release.md. */
const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
const NATIVE_PLATFORMS = ['android', 'ios'] as const;
const HERMES_MAGIC_NUMBER = Buffer.from('c61fbc03c103191f', 'hex');
const DEVELOPMENT_PATH_PATTERN = /^(bench|dev|test|tools)\/|^src\/.*\.test\.tsx?$/;
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const FIREBASE_FILE_NAMES = ['google-services.json', 'GoogleService-Info.plist'];
const DISABLED_ANDROID_SETTINGS = [
  'android:allowBackup',
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

function checkBytecode({ bundles }: ReleaseFacts): string[] {
  return NATIVE_PLATFORMS.filter(
    (platform) => bundles[platform].content.indexOf(HERMES_MAGIC_NUMBER) !== 0,
  ).map((platform) => `The ${platform} bundle is not Hermes bytecode.`);
}

function checkCatalogUrl({ bundles, catalogUrl }: ReleaseFacts): string[] {
  return NATIVE_PLATFORMS.filter((platform) => !bundles[platform].content.includes(catalogUrl)).map(
    (platform) => `The ${platform} bundle lacks the value of EXPO_PUBLIC_CATALOG_URL.`,
  );
}

function checkSources({ bundles }: ReleaseFacts): string[] {
  return Object.entries(bundles).flatMap(([platform, { sourcePaths }]) => {
    // Without this, a change in the format of the paths would make the check pass vacuously.
    if (!sourcePaths.includes('src/app.tsx')) {
      return [`The ${platform} source map does not list src/app.tsx.`];
    }
    return sourcePaths
      .filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
      .map((sourcePath) => `The ${platform} bundle contains ${sourcePath}.`);
  });
}

function checkPermissions({ androidPermissions, iosUsageKeys }: ReleaseFacts): string[] {
  const declaredPermissions = [...androidPermissions, ...iosUsageKeys];
  return [
    ...declaredPermissions
      .filter((permission) => !ALLOWED_PERMISSIONS.includes(permission))
      .map((permission) => `${permission} is declared but not in ALLOWED_PERMISSIONS.`),
    ...ALLOWED_PERMISSIONS.filter((permission) => !declaredPermissions.includes(permission)).map(
      (permission) => `${permission} is in ALLOWED_PERMISSIONS but not declared.`,
    ),
  ];
}

function checkAndroidSettings({ androidSettings }: ReleaseFacts): string[] {
  return DISABLED_ANDROID_SETTINGS.filter((name) => androidSettings[name] !== 'false').map(
    (name) => `${name} is not "false" in the Android manifest.`,
  );
}

function checkDataExtractionRules({ dataExtractionRules }: ReleaseFacts): string[] {
  return ['cloud-backup', 'device-transfer'].flatMap((element) => {
    const rules = new RegExp(`<${element}>.*</${element}>`, 's').exec(dataExtractionRules)?.[0];
    return BACKUP_DOMAINS.filter(
      (domain) => !rules?.includes(`<exclude domain="${domain}" />`),
    ).map((domain) => `dataExtractionRules does not exclude "${domain}" from ${element}.`);
  });
}

function checkFirebaseFiles({ fileNames }: ReleaseFacts): string[] {
  return FIREBASE_FILE_NAMES.filter((fileName) => fileNames.includes(fileName)).map(
    (fileName) => `${fileName} would initialize Firebase.`,
  );
}

function checkBuildHook({ packageScripts }: ReleaseFacts): string[] {
  return packageScripts['eas-build-post-install']?.includes('npm run cookbook')
    ? []
    : ['The eas-build-post-install script does not run "npm run cookbook".'];
}

/** Returns one message for each reason that the app must not be released. */
export function findViolations(facts: ReleaseFacts): string[] {
  return [
    checkBytecode,
    checkCatalogUrl,
    checkSources,
    checkPermissions,
    checkAndroidSettings,
    checkDataExtractionRules,
    checkFirebaseFiles,
    checkBuildHook,
  ].flatMap((runCheck) => runCheck(facts));
}
