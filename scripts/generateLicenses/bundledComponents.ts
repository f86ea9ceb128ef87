/** The third-party parts of the built app that are not npm packages. */

export interface Component {
  name: string;
  /** An SPDX id where one exists. */
  license: string;
  /** Replaces the copyright lines of the license text. */
  copyright?: string;
  /** A license file, relative to the project root. The default is the standard text of `license`. */
  licensePath?: string;
  text?: string;
}

const CRYPTO_DEPENDENCY_DIRECTORY = 'node_modules/react-native-quick-crypto/deps';

export const STANDARD_LICENSE_PATHS: Record<string, string> = {
  'Apache-2.0': `${CRYPTO_DEPENDENCY_DIRECTORY}/simdutf/LICENSE-APACHE`,
  'BSD-3-Clause': 'scripts/generateLicenses/BSD-3-Clause.txt',
  ISC: 'node_modules/semver/LICENSE',
  MIT: 'node_modules/react/LICENSE',
};

export const BUNDLED_COMPONENTS: Component[] = [
  { name: 'YAMNet sound model (Android)', license: 'Apache-2.0', copyright: 'Copyright Google LLC' },
  {
    name: 'EfficientDet-Lite0 image model (Android)',
    license: 'Apache-2.0',
    copyright: 'Copyright Google LLC',
  },
  {
    name: 'LiteRT (TensorFlow Lite, Android)',
    license: 'Apache-2.0',
    copyright: 'Copyright The TensorFlow Authors',
  },
  { name: 'WebRTC', license: 'BSD-3-Clause', copyright: 'Copyright (c) 2011, The WebRTC project authors' },
  { name: 'Opus', license: 'BSD-3-Clause', copyright: 'Copyright Xiph.Org and the Opus contributors' },
  { name: 'libvpx', license: 'BSD-3-Clause', copyright: 'Copyright (c) 2010, The WebM Project authors' },
  { name: 'libyuv', license: 'BSD-3-Clause', copyright: 'Copyright 2011 The LibYuv Project Authors' },
  { name: 'libsrtp', license: 'BSD-3-Clause', copyright: 'Copyright (c) 2001-2017 Cisco Systems, Inc.' },
  {
    name: 'Fraunces font',
    license: 'OFL-1.1',
    licensePath: 'node_modules/@expo-google-fonts/fraunces/LICENSE_FONT',
  },
  {
    name: 'Nunito font',
    license: 'OFL-1.1',
    licensePath: 'node_modules/@expo-google-fonts/nunito/LICENSE_FONT',
  },
  { name: 'Hermes', license: 'MIT', copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.' },
  { name: 'OpenSSL', license: 'Apache-2.0', copyright: 'Copyright The OpenSSL Project Authors' },
  { name: 'BLAKE3', license: 'Apache-2.0', copyright: 'Copyright Jack O’Connor and Samuel Neves' },
  { name: 'ncrypto', license: 'MIT', licensePath: `${CRYPTO_DEPENDENCY_DIRECTORY}/ncrypto/LICENSE` },
  { name: 'simdutf', license: 'MIT', licensePath: `${CRYPTO_DEPENDENCY_DIRECTORY}/simdutf/LICENSE-MIT` },
  {
    name: 'AndroidX (Android)',
    license: 'Apache-2.0',
    copyright: 'Copyright The Android Open Source Project',
  },
  { name: 'Firebase Messaging (Android, unused)', license: 'Apache-2.0', copyright: 'Copyright Google LLC' },
  {
    name: 'ML Kit barcode scanning (Android)',
    license: 'Google terms',
    text: 'Provided by Google LLC under the ML Kit Terms of Service: developers.google.com/ml-kit/terms',
  },
  {
    name: 'Google Play Billing (Android)',
    license: 'Google terms',
    text: 'Provided by Google LLC under the Android SDK License Agreement: developer.android.com/studio/terms',
  },
];
