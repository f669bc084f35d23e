import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const NAVY = '#0B1B32';

const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;

if (!process.env.EXPO_PUBLIC_API_URL) {
  throw new Error(
    'Set EXPO_PUBLIC_API_URL to the address of your Zonebook server.',
  );
}

/** expo-notifications asks for Apple's push service, which local notifications don't use. */
const withoutPushEntitlement = config =>
  withEntitlementsPlist(config, entitlements => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** expo-task-manager adds the "fetch" mode, and our sync runs under "processing". */
const withoutBackgroundFetch = config =>
  withInfoPlist(config, info => {
    const modes = info.modResults.UIBackgroundModes;

    info.modResults.UIBackgroundModes = modes.filter(mode => mode !== 'fetch');
    return info;
  });

export default {
  name: 'Zonebook',
  slug: 'zonebook',
  scheme: 'zonebook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.zonebook.mobile',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription:
        'Zonebook uses the camera for the photos you add to technical files and reports.',
      NSPhotoLibraryUsageDescription:
        'Zonebook reads the photos you choose for technical files, reports and your logo.',
    },
  },
  android: {
    package: 'app.zonebook.mobile',
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NAVY,
    },
    // The cache holds alarm codes.
    allowBackup: false,
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // The first plugins listed have the last word.
    withoutPushEntitlement,
    withoutBackgroundFetch,
    'expo-background-task',
    ['react-native-permissions', { iosPermissions: ['Camera'] }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY },
    ],
    [
      'expo-secure-store',
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: NAVY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'While you are on duty or on a job, Zonebook shows your managers your last position, also when the app is in the background.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
  extra: {
    hasMapsKey: {
      android: Boolean(GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(GOOGLE_MAPS_IOS_KEY),
    },
  },
};
