import { describeOnAndroid, describeOnIos } from "./support/platform";
import { runTool } from "./support/runTool";

const expoLinks = (platform) =>
  runTool(`expo-modules-autolinking resolve --platform ${platform}`);

const localModule = (platform) =>
  expoLinks(platform).modules.find(
    ({ packageName }) => packageName === "android-system",
  );

const libraries = (platform) =>
  Object.keys(
    runTool(
      `expo-modules-autolinking react-native-config --platform ${platform}`,
    ).dependencies,
  );

describeOnAndroid("the Android build", () => {
  test("links the local module", () => {
    expect(localModule("android").projects[0].modules).toMatchObject([
      { classifier: "app.pillarmark.system.AndroidSystemModule" },
    ]);
  });

  test("leaves out react-native-ble-plx", () => {
    const linked = libraries("android");
    expect(linked).toContain("react-native-maps");
    expect(linked).not.toContain("react-native-ble-plx");
  });

  test("compiles the camera, whose prebuilt library brings ML Kit", () => {
    expect(expoLinks("android").configuration.buildFromSource).toContain(
      "expo-camera",
    );
  });
});

describeOnIos("the iOS build", () => {
  test("links react-native-ble-plx", () => {
    expect(libraries("ios")).toContain("react-native-ble-plx");
  });

  test("leaves out the local module", () => {
    expect(localModule("apple")).toBeUndefined();
  });
});
