import { createScene } from "../../core/sync/scene";

test("permissions are requested at the first launch only", async () => {
  const scene = createScene();
  const phone = await scene.openPhone();
  expect(phone.holder.permissionRequests).toBe(1);

  await scene.restart(phone);

  expect(phone.holder.permissionRequests).toBe(1);
});

test("a launch in the background requests no permission", async () => {
  const scene = createScene();
  const phone = scene.addPhone();

  phone.reboot();
  await scene.time.settle();

  expect(phone.holder.permissionRequests).toBe(0);
});
