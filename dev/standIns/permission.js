import { Platform } from "react-native";

const isAndroid = Platform.OS === "android";

export function createPermission(world, name, appState) {
  async function askIfUnasked() {
    if (world[name] !== "unasked") return world[name];
    const answer = await Promise.resolve(world.answerWhenAsked);
    world.asked.push(name);

    // Android takes only a second "no" as final.
    const timesAsked = world.asked.filter((asked) => asked === name).length;
    const willAskAgain = isAndroid && answer === "refused" && timesAsked < 2;
    if (!willAskAgain) world[name] = answer;
    return answer;
  }

  return {
    getAccess: async () => world[name],
    // Expo hands even an answered request to Android, which can pause the app.
    async requestAccess() {
      const pausesApp = isAndroid && appState.isInFront();
      if (pausesApp) appState.setInFront(false);
      const answer = await askIfUnasked();
      if (pausesApp) appState.setInFront(true);
      return answer;
    },
  };
}
