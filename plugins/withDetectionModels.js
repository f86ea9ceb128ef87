const { withAppBuildGradle } = require('expo/config-plugins');

const APPLY_STATEMENT = "apply from: rootProject.file('../plugins/withDetectionModels.gradle')";

/** Makes the Android build download the detection models. Prebuild itself needs no network. */
module.exports = function withDetectionModels(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!modResults.contents.includes(APPLY_STATEMENT)) {
      modResults.contents += `\n${APPLY_STATEMENT}\n`;
    }
    return gradleConfig;
  });
};
