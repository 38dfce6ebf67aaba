import { registerRootComponent } from "expo";
import { createApp } from "../app/createApp";
import Controls from "./Controls";
import "./preview.css";
import { createStandIns } from "./standIns/createStandIns";
import { createWorld } from "./standIns/world";

const WORLD_KEY = "pillarmark-world";
const TICK_MS = 50;

const world = createWorld(JSON.parse(localStorage.getItem(WORLD_KEY)));
world.now = Math.max(world.now, Date.now());
window.addEventListener("pagehide", () =>
  localStorage.setItem(WORLD_KEY, JSON.stringify(world)),
);

const device = createStandIns(world);
setInterval(() => device.clock.advance(TICK_MS), TICK_MS);

// A finger that swipes a row does not also tap it, but a mouse would.
let pressedAtX = 0;
window.addEventListener("pointerdown", ({ x }) => (pressedAtX = x), true);
window.addEventListener("click", ignoreAfterSwipe, true);

function ignoreAfterSwipe(click) {
  const isSwipe = click.detail > 0 && Math.abs(click.x - pressedAtX) > 20;
  if (isSwipe) click.stopPropagation();
}

const App = createApp(device);

registerRootComponent(() => (
  <div className="preview">
    <main>
      <App />
    </main>
    <Controls device={device} world={world} />
  </div>
));
