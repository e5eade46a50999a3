const ANDROID_OUTPUTS = '../../android/app/build/outputs/apk';

module.exports = {
  testRunner: { args: { $0: 'jest', config: 'jest.config.js' } },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: '../../ios/build/Build/Products/Release-iphonesimulator/OfflineCalculator.app',
      build: [
        'cd ../..',
        'npx expo prebuild --platform ios',
        'xcodebuild -workspace ios/OfflineCalculator.xcworkspace -scheme OfflineCalculator -configuration Release -sdk iphonesimulator -derivedDataPath ios/build',
      ].join(' && '),
    },
    // Detox talks to the app over a socket, and only a debug build has the INTERNET permission.
    // That socket and Metro's go through adb, so they work in airplane mode.
    android: {
      type: 'android.apk',
      binaryPath: `${ANDROID_OUTPUTS}/debug/app-debug.apk`,
      testBinaryPath: `${ANDROID_OUTPUTS}/androidTest/debug/app-debug-androidTest.apk`,
      build: [
        'cd ../..',
        'npx expo prebuild --platform android',
        'cd android',
        './gradlew --init-script ../e2e/device/android/detox.gradle :app:assembleDebug :app:assembleAndroidTest',
      ].join(' && '),
      start: 'cd ../.. && npx expo start --offline',
      reversePorts: [8081],
    },
  },
  devices: {
    simulator: {
      type: 'ios.simulator',
      device: { type: process.env.IOS_SIMULATOR ?? 'iPhone 16' },
    },
    emulator: {
      type: 'android.emulator',
      device: { avdName: process.env.ANDROID_AVD ?? 'Pixel_8' },
    },
  },
  configurations: {
    ios: { device: 'simulator', app: 'ios' },
    android: { device: 'emulator', app: 'android' },
  },
};
