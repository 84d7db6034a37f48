import { createTimerQueue, type WorldTime } from "../phone/worldTime";
import { timePath } from "./devApi";

/** How far the preview's time is ahead of the computer's. Every frame and tab reads the same value. */
const leadKey = "timeLead";
const lead = () => Number(localStorage.getItem(leadKey));
const jumps = new BroadcastChannel(leadKey);

const now = () => Date.now() + lead();
const timers = createTimerQueue();
let wakeUp: number | undefined;

function runDue() {
  const until = now();
  for (let timer = timers.takeDue(until); timer; timer = timers.takeDue(until))
    timer.callback();
  sleep();
}

function sleep() {
  window.clearTimeout(wakeUp);
  wakeUp = window.setTimeout(runDue, Math.min(1000, timers.nextAt() - now()));
}

jumps.onmessage = runDue;

/** Real time that can jump ahead. */
export const browserTime: WorldTime = {
  now,
  after(ms, callback) {
    const cancel = timers.add(now() + Math.max(1, ms), callback);
    sleep();
    return cancel;
  },
};

export async function tellServerTheTime(ahead = lead()) {
  await fetch(timePath, { method: "POST", body: String(ahead) });
}

/** Moves the server and every phone to an instant. */
export async function jumpTo(instant: number) {
  const ahead = instant - Date.now();
  await tellServerTheTime(ahead);
  localStorage.setItem(leadKey, String(ahead));
  jumps.postMessage(ahead);
  runDue();
}
