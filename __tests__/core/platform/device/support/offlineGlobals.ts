/** Fakes the timers from 06:00 in Berlin, disables the network and spies on `console.warn`. */
export function mockOfflineGlobals() {
  jest.useFakeTimers({
    now: Date.parse("2027-01-11T05:00Z"),
    doNotFake: ["nextTick", "setImmediate"],
  });
  jest.spyOn(global, "fetch").mockRejectedValue(new Error("offline"));
  jest.spyOn(console, "warn");
  global.WebSocket = class {
    close() {}
  };
}
