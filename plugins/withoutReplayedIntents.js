const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

const FORGET_REPLAYED_INTENT = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      setIntent(android.content.Intent.makeMainActivity(componentName))
    }`;

/**
 * From Recents, and after it has killed the process, Android reopens the app
 * with the shortcut or link that first opened it, which would park again. This
 * swaps in a plain launch before any library reads the intent. It cannot live
 * in a module, because MainActivity hides the saved state from them all.
 */
module.exports = function withoutReplayedIntents(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_REPLAYED_INTENT,
      tag: "without-replayed-intents",
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: "    //",
    }).contents;
    return mod;
  });
};
