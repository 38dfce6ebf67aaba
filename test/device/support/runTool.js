import { execFileSync } from "node:child_process";
import path from "node:path";

const projectRoot = path.resolve(__dirname, "../../..");

/** Runs one of Expo's command-line tools offline and parses its JSON. */
export function runTool(command, env = {}) {
  const [tool, ...args] = command.split(" ");
  const output = execFileSync(
    path.join(projectRoot, "node_modules/.bin", tool),
    [...args, "--json"],
    {
      cwd: projectRoot,
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        ...env,
      },
    },
  );
  return JSON.parse(output);
}
