import {
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (infoPlistConfig) => {
    infoPlistConfig.modResults.NSSupportsLiveActivities = false;
    return infoPlistConfig;
  });

/** expo-background-task needs only the `processing` mode. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (infoPlistConfig) => {
    const infoPlist = infoPlistConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return infoPlistConfig;
  });

/**
 * Removes the iOS capabilities that expo-notifications, expo-widgets and expo-task-manager always
 * add. It must be first in `plugins`, because their changes are applied in reverse order.
 */
const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutLiveActivities, withoutBackgroundFetch]);

export default withoutUnusedCapabilities;
