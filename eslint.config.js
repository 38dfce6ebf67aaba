const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const utils = ["src/utils"];
const rules = ["src/services", "src/redux"];
const look = ["src/context", "src/theme", ...utils];
const belowFeatures = ["components", "src/hooks", ...rules, ...look];

/** Each shipped place, and the places that it may import. */
const allowedImports = {
  "index.js": ["app", "src/device"],
  app: ["src/features", "src/storage", ...belowFeatures],
  "src/features": belowFeatures,
  components: look,
  "src/hooks": [...rules, ...look],
  "src/context": [],
  "src/services": ["src/redux", "src/storage", ...utils],
  "src/redux": utils,
  "src/storage": utils,
  "src/theme": utils,
  "src/utils": [],
  "src/device": ["modules", ...utils],
  modules: [],
};

const hardwareLibraries = [
  "@react-native-community/netinfo",
  "expo-camera",
  "expo-constants",
  "expo-file-system",
  "expo-haptics",
  "expo-keep-awake",
  "expo-linking",
  "expo-location",
  "expo-notifications",
  "expo-quick-actions",
  "expo-splash-screen",
  "expo-system-ui",
  "react-native-ble-plx",
  "react-native-maps",
  "react-native-mmkv",
];

const noHardware = {
  group: hardwareLibraries,
  message: "Only src/device/ imports this. Use the device object.",
};
const noReact = {
  group: ["react", "react-native", "react-redux"],
  message: "Rules and storage stay free of React.",
};
const noScreens = {
  regex: String.raw`^\.\./\w+/\w+Screen$`,
  message: "A feature may use another's parts, never its screen.",
};

const forbid = (files, patterns) => ({
  files,
  ignores: ["src/device/**"],
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

const zones = Object.entries(allowedImports).map(([place, allowed]) => ({
  target: place,
  from: ".",
  except: [place, "node_modules", ...allowed],
  message: "See the import rules in docs/architecture.md.",
}));

module.exports = defineConfig([
  globalIgnores(["dist", "android", "ios", "**/.expo", "test-results"]),
  expo,
  {
    rules: {
      curly: ["error", "multi-line"],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
      "no-console": "error",
    },
  },
  forbid(["index.js", "{app,components,src}/**"], [noHardware]),
  forbid(["src/features/**"], [noHardware, noScreens]),
  forbid(["src/{services,redux,storage,utils}/**"], [noHardware, noReact]),
  {
    files: ["{test,bench,plugins}/**/*.js", "**/*.config.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
