import { MINUTE } from "./time";

/** Disconnects this close together are one flapping connection. ChosenCar.kt agrees. */
export const FLAPPING_MS = MINUTE;

/** Stands for a car that only iOS's Shortcuts app can hear. */
export const AUDIO_ONLY_CAR = {
  deviceId: "shortcuts-automation",
  name: "Audio-only car",
};

export const isAudioOnly = (car) => car.deviceId === AUDIO_ONLY_CAR.deviceId;
