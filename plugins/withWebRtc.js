const { AndroidConfig, withAndroidManifest, withPodfile } = require('expo/config-plugins');

/** LiveKitWebRTC 150 is in LiveKit's spec repository. Naming any source disables the default, so both appear. */
const POD_SOURCES = `source 'https://github.com/livekit/podspecs.git'
source 'https://cdn.cocoapods.org/'
`;
/** The library declares this foreground service for screen sharing, which the app never starts. */
const SCREEN_SHARING_SERVICE_NAME = 'com.oney.WebRTCModule.MediaProjectionService';

function addPodSources(config) {
  const { contents } = config.modResults;
  if (!contents.includes(POD_SOURCES)) config.modResults.contents = `${POD_SOURCES}\n${contents}`;
  return config;
}

function enablePictureInPicture(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  activity.$['android:supportsPictureInPicture'] = 'true';
  return config;
}

function removeScreenSharingService(config) {
  AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.service = [
    ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SCREEN_SHARING_SERVICE_NAME),
    { $: { 'android:name': SCREEN_SHARING_SERVICE_NAME, 'tools:node': 'remove' } },
  ];
  return config;
}

/** Configures the native projects for the patched react-native-webrtc and for picture-in-picture. */
module.exports = function withWebRtc(config) {
  config = withPodfile(config, addPodSources);
  config = withAndroidManifest(config, enablePictureInPicture);
  return withAndroidManifest(config, removeScreenSharingService);
};
