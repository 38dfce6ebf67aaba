const APP_ID = "app.pillarmark";
const BRAND_BLUE = "#1E40AF";

// expo-notifications bundles ShortcutBadger, and the app sets no icon badge.
const BADGE_PERMISSIONS = [
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const onBrandBlue = (foregroundImage) => ({
  foregroundImage,
  backgroundColor: BRAND_BLUE,
});

module.exports = {
  name: "Pillarmark",
  slug: "pillarmark",
  version: "1.0.0",
  scheme: "pillarmark",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    // Set here because react-native-ble-plx's plugin adds Android permissions.
    infoPlist: {
      NSBluetoothAlwaysUsageDescription:
        "Pillarmark notices when your car disconnects, so it can offer to save your spot.",
      UIBackgroundModes: ["bluetooth-central"],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      ...onBrandBlue("./assets/adaptive-icon.png"),
      monochromeImage: "./assets/adaptive-icon.png",
    },
    allowBackup: false,
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // The app template and the libraries ask for these, and the app uses none.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
      ...BADGE_PERMISSIONS,
    ],
  },
  plugins: [
    "./plugins/withoutPushEntitlement",
    "./plugins/withoutReplayedIntents",
    // An app built with Xcode 27 crashes at launch without scenes.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-camera",
      {
        cameraPermission:
          "Pillarmark uses the camera to photograph the pillar or sign by your car.",
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Pillarmark uses your location to save where you parked and to point you back to your car.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Apple wants this text because expo-location links Core Motion.
        motionUsagePermission:
          "Pillarmark does not track your motion or fitness activity, and finds your car without it.",
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: BRAND_BLUE },
    ],
    [
      "expo-quick-actions",
      {
        androidIcons: {
          shortcut_park: onBrandBlue("./assets/shortcut-park.png"),
          shortcut_find: onBrandBlue("./assets/shortcut-find.png"),
        },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 128,
        backgroundColor: "#F8FAFC",
        dark: { image: "./assets/splash-icon.png", backgroundColor: "#0F172A" },
      },
    ],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY },
    ],
  ],
};
