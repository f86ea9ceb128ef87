module.exports = {
  dependencies: {
    // iOS detects with the system's classifiers.
    'react-native-fast-tflite': { platforms: { ios: null } },
  },
};
