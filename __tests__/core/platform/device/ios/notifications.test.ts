import { buildNotification, services } from "./support/adapters";
import { notificationCenter, pressNotification } from "./support/nativeNotifee";

const { notifications } = services;

function getAlertOptions(id) {
  const { interruptionLevel, sound } = notificationCenter.delivered.get(id).ios;
  return { interruptionLevel, sound };
}

test.each([
  ["missed", "active", "default"],
  ["activity", "active", "default"],
  ["running", "passive", undefined],
  ["upcoming", "passive", undefined],
])("category %s is %s", async (category, interruptionLevel, sound) => {
  await notifications.show(buildNotification("a", { category }));
  expect(getAlertOptions("a")).toEqual({ interruptionLevel, sound });
});

test("showing an id again does not alert again", async () => {
  await notifications.show(buildNotification("a"));
  await notifications.show(buildNotification("a", { body: "Ben is up" }));
  expect(getAlertOptions("a")).toEqual({ interruptionLevel: "passive" });
});

test("cancel removes the notification from those shown", async () => {
  await notifications.show(buildNotification("a"));
  await notifications.show(buildNotification("b"));
  await notifications.cancel("a");
  expect(await notifications.shown()).toEqual(["b"]);
});

test("a tap before the first screen mounts becomes the initial link", async () => {
  await notifications.show(buildNotification("a"));
  pressNotification("a", "default");
  expect(await services.links.initial()).toBe("socialclock://groups");
});
