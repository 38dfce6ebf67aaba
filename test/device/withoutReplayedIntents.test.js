import withoutReplayedIntents from "../../plugins/withoutReplayedIntents";

const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    setTheme(R.style.AppTheme);
    super.onCreate(null)
  }
}`;

async function applyPlugin(contents) {
  const { mods } = withoutReplayedIntents({});
  const { modResults } = await mods.android.mainActivity({
    modRequest: {},
    modResults: { contents },
  });
  return modResults.contents;
}

test("a replayed intent is replaced before the libraries start", async () => {
  expect(await applyPlugin(MAIN_ACTIVITY)).toMatch(
    /LAUNCHED_FROM_HISTORY.*savedInstanceState != null.*setIntent.*super\.onCreate/s,
  );
});

test("a second prebuild changes nothing", async () => {
  const once = await applyPlugin(MAIN_ACTIVITY);
  expect(await applyPlugin(once)).toBe(once);
});

test("an activity that it cannot edit fails the build", async () => {
  await expect(applyPlugin("class MainActivity")).rejects.toThrow(
    "Failed to match",
  );
});
