import {
  findMatches,
  listFiles,
  MODULE_DIRECTORY,
  readPlist,
  readText,
} from './projectFiles';

/** Text in our sources, and the Info.plist key or entitlement that it needs. */
const IOS_REQUIREMENTS = {
  'IOS.MICROPHONE': 'NSMicrophoneUsageDescription',
  'IOS.PHOTO_LIBRARY_ADD_ONLY': 'NSPhotoLibraryAddUsageDescription',
  includeExtra: 'NSPhotoLibraryUsageDescription',
  NWConnection: 'NSLocalNetworkUsageDescription',
  connectToSSID: 'com.apple.developer.networking.HotspotConfiguration',
  NEHotspotNetwork: 'com.apple.developer.networking.wifi-info',
  CKContainer: 'com.apple.developer.icloud-container-identifiers',
};

/** Text in our sources, and the install-time permission that it needs. */
const ANDROID_REQUIREMENTS = {
  DatagramChannel: 'INTERNET',
  ConnectivityManager: 'ACCESS_NETWORK_STATE',
  connectToProtectedWifiSSID: 'CHANGE_NETWORK_STATE',
  loadWifiList: 'ACCESS_WIFI_STATE',
  reScanAndLoadWifiList: 'CHANGE_WIFI_STATE',
  createWifiLock: 'WAKE_LOCK',
  'react-native-haptic-feedback': 'VIBRATE',
};

function listRequirements(
  requirements: Record<string, string>,
  sources: string,
): string[] {
  return Object.entries(requirements)
    .filter(([text]) => sources.includes(text))
    .map(([, requirement]) => requirement);
}

function checkIos(sources: string): string[] {
  const declarations = {
    ...readPlist('ios/Otolog/Info.plist'),
    ...readPlist('ios/Otolog/Otolog.entitlements'),
  };
  const podHandlers = findMatches(
    readText('ios/Podfile'),
    /setup_permissions\((.*)\)/g,
  )[0].toUpperCase();
  return [
    ...listRequirements(IOS_REQUIREMENTS, sources)
      .filter((key) => !declarations[key])
      .map((key) => `iOS does not declare ${key}`),
    ...findMatches(sources, /PERMISSIONS\.IOS\.(\w+)/g)
      .filter(
        (name) =>
          !(`IOS.${name}` in IOS_REQUIREMENTS) ||
          !podHandlers.includes(`'${name.replaceAll('_', '')}'`),
      )
      .map((name) => `${name} is not in both the Podfile and IOS_REQUIREMENTS`),
  ];
}

function checkAndroid(sources: string): string[] {
  const declared = findMatches(
    readText('android/app/src/main/AndroidManifest.xml'),
    /<uses-permission android:name="android\.permission\.(\w+)" \/>/g,
  );
  const required = [
    ...new Set(findMatches(sources, /PERMISSIONS\.ANDROID\.(\w+)/g)),
    ...listRequirements(ANDROID_REQUIREMENTS, sources),
  ];
  return [
    ...required
      .filter((name) => !declared.includes(name))
      .map((name) => `Android does not declare ${name}`),
    ...declared
      .filter((name) => !required.includes(name))
      .map((name) => `Android declares ${name}, which no code needs`),
  ];
}

export function checkPermissions(): string[] {
  const sources = [
    ...listFiles('src/platform', '.ts'),
    ...listFiles(`${MODULE_DIRECTORY}/ios`, '.swift'),
    ...listFiles(`${MODULE_DIRECTORY}/android/src`, '.kt'),
  ]
    .map(readText)
    .join('\n');
  return [...checkIos(sources), ...checkAndroid(sources)];
}
