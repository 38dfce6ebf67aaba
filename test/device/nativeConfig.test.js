import fs from "node:fs";
import path from "node:path";

import { describeOnAndroid, describeOnIos } from "./support/platform";
import { runTool } from "./support/runTool";

const resolveConfig = (mapsKey = "") =>
  runTool("expo config --type introspect", { GOOGLE_MAPS_ANDROID_KEY: mapsKey })
    ._internal.modResults;

const nameOf = (element) => element.$["android:name"];

/**
 * The permissions in the manifests of the linked libraries and modules. What
 * those fetch through Gradle, such as Firebase, is out of its sight.
 */
function libraryPermissions() {
  const { modules } = runTool("expo-modules-autolinking resolve -p android");
  const { dependencies } = runTool(
    "expo-modules-autolinking react-native-config -p android",
  );
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return projects
    .map(({ sourceDir }) =>
      path.join(sourceDir, "src/main/AndroidManifest.xml"),
    )
    .filter((file) => fs.existsSync(file))
    .map((file) => fs.readFileSync(file, "utf8"))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*:name="(.+?)"/g)])
    .map(([, name]) => name);
}

describeOnAndroid("the Android manifest", () => {
  const mapsKeyIn = ({ application }) =>
    application[0]["meta-data"]
      .filter((item) => nameOf(item) === "com.google.android.geo.API_KEY")
      .map((item) => item.$["android:value"]);
  let manifest;
  let blocked;

  beforeAll(() => {
    manifest = resolveConfig().android.manifest.manifest;
    blocked = manifest["uses-permission"]
      .filter((item) => item.$["tools:node"] === "remove")
      .map(nameOf);
  });

  test("asks, with its libraries, for these permissions only", () => {
    const asked = [
      ...manifest["uses-permission"].map(nameOf),
      ...libraryPermissions(),
    ]
      .filter((name) => !blocked.includes(name))
      .map((name) => name.replace("android.permission.", ""));

    expect([...new Set(asked)].sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "BLUETOOTH",
      "BLUETOOTH_CONNECT",
      "CAMERA",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  test("blocks the push permission that Firebase merges in", () => {
    expect(blocked).toContain("com.google.android.c2dm.permission.RECEIVE");
  });

  test("blocks the badge permission that ShortcutBadger merges in", () => {
    expect(blocked).toContain("android.permission.READ_APP_BADGE");
  });

  test("turns backup off", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("has no map key by default", () => {
    expect(mapsKeyIn(manifest)).toEqual([]);
  });

  test("takes the map key from the environment", () => {
    const withKey = resolveConfig("a-key").android.manifest.manifest;
    expect(mapsKeyIn(withKey)).toEqual(["a-key"]);
  });
});

describeOnIos("the iOS config", () => {
  let ios;

  beforeAll(() => {
    ios = resolveConfig().ios;
  });

  test("explains these permissions only, in the app's own words", () => {
    const texts = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );
    const ownWords = expect.stringMatching(/^Pillarmark /);

    expect(Object.fromEntries(texts)).toEqual({
      NSBluetoothAlwaysUsageDescription: ownWords,
      NSCameraUsageDescription: ownWords,
      NSLocationWhenInUseUsageDescription: ownWords,
      NSMotionUsageDescription: ownWords,
      // expo-dev-client strips this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/Dev Launcher/),
    });
  });

  test("has no push entitlement", () => {
    expect(ios.entitlements).toEqual({});
  });

  test("runs in the background only for Bluetooth", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(["bluetooth-central"]);
  });

  test("adopts scenes", () => {
    expect(ios.infoPlist).toHaveProperty("UIApplicationSceneManifest");
  });
});
