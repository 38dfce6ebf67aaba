import { registerRootComponent } from "expo";
import { createApp } from "./app/createApp";
import { createDevice } from "./src/device/createDevice";

registerRootComponent(createApp(createDevice()));
