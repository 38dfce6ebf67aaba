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

const App = createApp(device);

registerRootComponent(() => (
  <div className="preview">
    <main>
      <App />
    </main>
    <Controls device={device} world={world} />
  </div>
));
