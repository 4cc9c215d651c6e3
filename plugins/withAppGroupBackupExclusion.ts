import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const END_OF_LAUNCH = /return super\.application\(application, didFinishLaunchingWithOptions:/;

function createSwiftSource(groupIdentifier: string): string {
  return `    if let groupURL = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: "${groupIdentifier}") {
      var libraryURL = groupURL.appendingPathComponent("Library", isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try libraryURL.setResourceValues(resourceValues)
      } catch {
        NSLog("Setting isExcludedFromBackup failed for path=%@: %@", libraryURL.path, error.localizedDescription)
      }
    }`;
}

/**
 * expo-widgets stores the portfolio summary in the App Group's UserDefaults, which iOS includes in
 * its cloud backup by default. This excludes their directory at every launch.
 */
const withAppGroupBackupExclusion: ConfigPlugin<{ groupIdentifier: string }> = (
  config,
  { groupIdentifier },
) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: createSwiftSource(groupIdentifier),
      tag: 'app-group-backup-exclusion',
      anchor: END_OF_LAUNCH,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });

export default withAppGroupBackupExclusion;
