import { buildRingEntry } from "../support/buildRingEntry";
import { handleEvent, listEvents, services } from "./support/adapters";
import { application, emitSystemChange, flushPromises, native } from "./support/ios";

test("a system change emits a changed event", () => {
  emitSystemChange();
  expect(listEvents()).toEqual([{ type: "changed" }]);
});

test("the background task lasts until every pending event is handled", async () => {
  let resolveSlowEvent;
  handleEvent.mockReturnValueOnce(new Promise((resolve) => (resolveSlowEvent = resolve)));
  emitSystemChange();
  emitSystemChange();
  await flushPromises();
  expect(application.hasBackgroundTask).toBe(true);

  resolveSlowEvent();
  await flushPromises();
  expect(application.hasBackgroundTask).toBe(false);
});

test("auto-lock is disabled only while the app plays a ring", async () => {
  await services.presenter.present([buildRingEntry("a").alert]);
  expect(application.isIdleTimerDisabled).toBe(true);
  await services.presenter.present([]);
  expect(application.isIdleTimerDisabled).toBe(false);
});

test("the URL that connected the scene is the initial link", async () => {
  native.ApplicationIOS.getLaunchUrl.mockResolvedValueOnce("socialclock://timers");
  expect(await services.links.initial()).toBe("socialclock://timers");
});
