export const CARS = [
  { deviceId: "00:11:22:33:44:55", name: "Family Wagon" },
  { deviceId: "66:77:88:99:AA:BB", name: "Earbuds" },
];

/**
 * All that the stand-ins know, as plain data. It outlives the app, so new
 * stand-ins over the same world are the same phone after a restart.
 */
export const createWorld = (changes) => ({
  now: Date.now(),
  isOnline: true,
  isStorageFull: false,

  place: { lat: 37.615223, lng: -122.389977 },
  // Null accuracy is no signal, and a null heading is no compass.
  accuracyM: 6,
  heading: 0,
  lastKnownFix: null,
  isLocationOff: false,
  isLocationPrecise: true,

  // Each permission is "unasked", "granted" or "refused".
  location: "unasked",
  camera: "unasked",
  notifications: "unasked",
  bluetooth: "unasked",
  answerWhenAsked: "granted",
  asked: [],
  areExactAlarmsAllowed: true,

  cars: CARS,
  isBluetoothOn: true,
  chosenCarId: null,
  keptDisconnect: null,

  stores: {},
  shots: [],
  photos: {},
  scheduledReminders: [],
  deliveredReminders: [],
  handedOver: [],
  ...changes,
});
