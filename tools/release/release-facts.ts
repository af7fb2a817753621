export type BundleFacts = {
  /** The bundled modules and assets, relative to the project directory, with forward slashes. */
  sourcePaths: string[];
  /** The bundle's files, concatenated. */
  content: Buffer;
};

export type NativeProjectFacts = {
  /** Declared by the app or by a library, less those that the app's manifest removes. */
  androidPermissions: string[];
  /** The attributes and the meta-data of the Android manifest's application element. */
  androidSettings: Record<string, string | undefined>;
  /** The XML that `android:dataExtractionRules` refers to. Empty without that attribute. */
  dataExtractionRules: string;
  iosUsageKeys: string[];
  fileNames: string[];
};

export type ReleaseFacts = NativeProjectFacts & {
  bundles: Record<'android' | 'ios' | 'web', BundleFacts>;
  /** The value of EXPO_PUBLIC_CATALOG_URL during the native export. */
  catalogUrl: string;
  packageScripts: Record<string, string | undefined>;
};
