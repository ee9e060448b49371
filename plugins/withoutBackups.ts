import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** expo-sqlite keeps its databases in Documents/SQLite, and no Expo API sets this flag. */
const EXCLUDE_DATABASE_SWIFT = `    var databaseDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(resourceValues)`;

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer. */
const withDataExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, `${RULES_RESOURCE_NAME}.xml`), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);

const withDataExtractionRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // Throws if the template no longer has the anchor, so that an upgrade cannot drop the exclusion unnoticed.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-database-from-backups',
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DATABASE_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

/** Keeps the scan history out of cloud backups and device transfers. */
const withoutBackups: ConfigPlugin = (config) =>
  withPlugins(config, [
    withDataExtractionRulesFile,
    withDataExtractionRulesAttribute,
    withIosBackupExclusion,
  ]);

export default withoutBackups;
