import { createFakeBackend } from "../../../dev/backend/fakeBackend";
import { createWorld } from "../../../dev/phone/world";
import { enqueue } from "../../../src/core/sync/outbox";
import { alarmsOf } from "../../../src/core/sync/view";

export const stateOf = (phone) => phone.core.store.get();
export const alarmOn = (phone, id) => alarmsOf(stateOf(phone))[id];
export const noticesOn = (phone, type) =>
  stateOf(phone).notices.filter((notice) => notice.type === type);

export const silence = () => Promise.reject(new Error("Timed out"));
export const loseReply = (deliver) => deliver().then(silence, silence);

/** A world in which each phone's calls and pushes can be watched and tampered with. */
export function createScene() {
  const world = createWorld();
  const { time } = world;
  const scene = {
    time,
    backend: world.backend,
    addPhone,
    openPhone,
    restore,
    restart,
  };

  function addPhone(setup = {}) {
    const wire = {
      calls: [],
      tamper: {},
      deaf: false,
      feedOpen: false,
      hear: null,
    };
    function connect(parts) {
      const { backend, push } = scene.backend.connect(parts);
      return {
        backend: {
          ...backend,
          call(route, input, options) {
            wire.calls.push({ route, input, at: time.now(), ...options });
            const deliver = () =>
              scene.backend.connect(parts).backend.call(route, input, options);
            return (
              (wire.tamper[route] ?? wire.tamper.all)?.(deliver, input) ??
              deliver()
            );
          },
        },
        push: {
          register: () => push.register().finally(() => (wire.feedOpen = true)),
          unregister: () =>
            push.unregister().finally(() => (wire.feedOpen = false)),
          onMessage(handler) {
            wire.hear = handler;
            return push.onMessage((message) => wire.deaf || handler(message));
          },
        },
      };
    }
    const sent = (route) => wire.calls.filter((call) => call.route === route);
    return Object.assign(world.addPhone({ ...setup, connect }), {
      wire,
      sent,
      time,
    });
  }

  async function openPhone(setup?) {
    const phone = addPhone(setup);
    await restart(phone);
    return phone;
  }

  async function restart(phone) {
    phone.kill();
    phone.open();
    await time.settle();
  }

  function restore(backup) {
    const saved = { ...backup, epoch: `restored at ${time.now()}` };
    scene.backend = createFakeBackend({ clock: time, saved });
  }

  return scene;
}

/** Anna owns the group "Family", and Ben is a member. */
export async function createFamily(bensSetup?) {
  const scene = createScene();
  const anna = await scene.openPhone();
  const ben = await scene.openPhone(bensSetup);
  const groupId = anna.core.newId();
  const { inviteCode } = await anna.core.sync.call("createGroup", {
    id: groupId,
    name: "Family",
  });
  await ben.core.sync.call("joinGroup", { code: inviteCode });
  await scene.time.settle();
  const onServer = () => scene.backend.save().groups[groupId];
  return { scene, time: scene.time, anna, ben, groupId, inviteCode, onServer };
}

export const alarmFields = (phone) => ({
  hour: 7,
  minute: 0,
  repeatDays: [0, 1, 2, 3, 4, 5, 6],
  setAt: phone.wall(),
  label: "School",
  soundId: "sunrise",
  vibrate: true,
  snoozeMin: 10,
  enabled: true,
});

export async function queue(phone, route, input, options?) {
  await phone.core.store.save(enqueue(phone.core, { route, input }, options));
  await phone.time.settle();
}

export async function addAlarm(phone, groupId, fields = {}) {
  const alarm = { id: phone.core.newId(), ...alarmFields(phone), ...fields };
  await queue(phone, "putAlarm", { ...alarm, groupId, expectedVersion: 0 });
  return alarm.id;
}

export function editAlarm(phone, id, changes, basedOn = alarmOn(phone, id)) {
  const input = { ...basedOn, ...changes, expectedVersion: basedOn.version };
  return queue(phone, "putAlarm", input, { basedOn });
}

export function deleteAlarm(phone, id, options?) {
  const { groupId, version } = alarmOn(phone, id);
  return queue(
    phone,
    "deleteAlarm",
    { groupId, id, expectedVersion: version },
    options,
  );
}

export async function rename(phone, displayName) {
  await phone.core.store.save(({ profile }) =>
    Object.assign(profile, { displayName, nameChosen: true }),
  );
  await phone.time.settle();
}

export async function setOffline(phone, offline = true) {
  phone.setAirplane(offline);
  await phone.time.settle();
}

export function exportOf(phone) {
  const { profileId, recoverySecret } = phone.data.keystore;
  return {
    profileId,
    recoverySecret,
    displayName: stateOf(phone).profile.displayName,
  };
}

/** Serves the next call of a route at once, but keeps its reply back until the returned function is called. */
export function holdNextReply(phone, route) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.wire.tamper[route] = (deliver) => {
    delete phone.wire.tamper[route];
    return deliver().finally(() => released);
  };
  return () => {
    release();
    return phone.time.settle();
  };
}

export function failEvery(phone, name) {
  phone.app.fault = (call) => {
    if (call === name) throw new Error(`${name} failed`);
  };
}
