const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Manifest entries that libraries merge into the app, by element name. ML Kit (in expo-camera), Play Billing
 * and Firebase upload usage events through datatransport. Firebase Messaging comes with expo-notifications.
 */
const REMOVED_COMPONENTS = {
  service: [
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
    'com.google.firebase.components.ComponentDiscoveryService',
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
  receiver: [
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    'com.google.firebase.iid.FirebaseInstanceIdReceiver',
  ],
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  // Asks Google Play to download a scanner screen that the app never opens.
  'meta-data': ['com.google.mlkit.vision.DEPENDENCIES'],
};

function removeAndroidComponents(config) {
  AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const [elementName, componentNames] of Object.entries(REMOVED_COMPONENTS)) {
    const elements = application[elementName] ?? [];
    application[elementName] = [
      ...elements.filter((element) => !componentNames.includes(element.$['android:name'])),
      ...componentNames.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    ];
  }
  return config;
}

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/**
 * Removes telemetry and push messaging. Mods run in reverse order of registration, so this plugin must be
 * listed before expo-notifications, which adds the push entitlement.
 */
module.exports = function withoutRemoteServices(config) {
  return withEntitlementsPlist(withAndroidManifest(config, removeAndroidComponents), removePushEntitlement);
};
