import { get, set } from "idb-keyval";
import { createRoot } from "react-dom/client";

import type { PhoneData } from "../phone/hardware";
import { createPhone, type Phone } from "../phone/phone";
import { chosenBackend } from "./backends";
import { browserAudio } from "./browserAudio";
import { createBrowserHolder } from "./browserHolder";
import { browserTime, jumpTo } from "./browserTime";
import { PhoneScreen } from "./PhoneScreen";
import { setTextScale } from "./textScale";

declare global {
  interface Window {
    /** For the controls around the frame, and for tests. */
    simulator?: {
      phone: Phone;
      jumpTo: typeof jumpTo;
      setTextScale: typeof setTextScale;
    };
  }
}

/** The browser's entry point: `phone.html?name=A&data={"zone":"Asia/Tokyo"}`, where `data` sets up a new phone. */
async function main() {
  const query = new URLSearchParams(window.location.search);
  const name = query.get("name") ?? "A";
  const { kind, connect } = await chosenBackend();
  const dataKey = `phone/${kind}/${name}`;
  const data: Partial<PhoneData> =
    (await get(dataKey)) ?? JSON.parse(query.get("data") ?? "{}");

  const phone: Phone = createPhone({
    name,
    data,
    connect,
    time: browserTime,
    audio: browserAudio,
    holder: createBrowserHolder(() => phone),
  });

  let saving: number | undefined;
  phone.watch(() => {
    saving ??= window.setTimeout(() => {
      saving = undefined;
      set(dataKey, phone.data);
    }, 200);
  });

  phone.open();
  createRoot(
    document.body.appendChild(
      Object.assign(document.createElement("div"), { id: "screen" }),
    ),
  ).render(<PhoneScreen phone={phone} />);
  window.simulator = { phone, jumpTo, setTextScale };
  window.frameElement?.dispatchEvent(new Event("simulator"));
}

main();
