const { execFileSync } = require("node:child_process");
const { defineConfig } = require("@playwright/test");

const PORT = 8097;
const FIRST_BUNDLE_MS = 240_000;

const executablePath =
  process.env.CHROMIUM ?? String(execFileSync("which", ["chromium"])).trim();

module.exports = defineConfig({
  testMatch: "*.spec.js",
  timeout: FIRST_BUNDLE_MS,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: { launchOptions: { executablePath } },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    port: PORT,
    env: { BROWSER: "none" },
  },
});
