import { Platform } from "react-native";

const isAndroid = Platform.OS === "android";

export function createPermission(world, name, appState) {
  async function ask() {
    // Android pauses the app for as long as its question shows.
    if (isAndroid) appState.setInFront(false);
    const answer = await Promise.resolve(world.answerWhenAsked);
    world.asked.push(name);

    // Android takes only a second "no" as final.
    const timesAsked = world.asked.filter((asked) => asked === name).length;
    const willAskAgain = isAndroid && answer === "refused" && timesAsked < 2;
    if (!willAskAgain) world[name] = answer;

    if (isAndroid) appState.setInFront(true);
    return answer;
  }

  return {
    getAccess: async () => world[name],
    requestAccess: async () =>
      world[name] === "unasked" ? ask() : world[name],
  };
}
