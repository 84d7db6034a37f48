import { useState } from "react";

import { addSampleData } from "../sampleData";
import { type ChosenBackend, switchBackend } from "./backends";
import { browserTime, jumpTo } from "./browserTime";
import { Check, Select } from "./Controls";
import { PhoneBay } from "./PhoneBay";

const bays = [
  { name: "A", data: { zone: "Europe/Berlin" } },
  {
    name: "B",
    data: { zone: "America/New_York", locale: "en-US", uses24h: false },
  },
];

const phones = () =>
  [...document.querySelectorAll("iframe")].flatMap(
    (frame) => frame.contentWindow?.simulator?.phone ?? [],
  );

async function jumpToNextRing() {
  const times = phones().flatMap((phone) =>
    phone
      .armed()
      .flatMap(({ kind, at }) =>
        kind === "ring" ? at - phone.data.clockLead : [],
      ),
  );
  if (times.length === 0) throw new Error("Nothing is set to ring.");
  await jumpTo(Math.max(browserTime.now(), Math.min(...times) - 2000));
}

/** The page around the phones. */
export function Desk({
  backend: { kind, problem, fake },
}: {
  backend: ChosenBackend;
}) {
  const alone = new URLSearchParams(window.location.search).get("phone");
  const [switches, setSwitches] = useState(fake && { ...fake.switches });
  const [failure, setFailure] = useState<string | null>(null);
  const attempt = (action: Promise<void>) =>
    action.then(
      () => setFailure(null),
      (error: Error) => setFailure(error.message),
    );

  return (
    <>
      <header>
        <h1>Social Clock</h1>
        {alone && <a href="./">Both phones</a>}
        <button onClick={() => attempt(addSampleData(phones()))}>
          Add sample data
        </button>
        <button onClick={() => attempt(jumpToNextRing())}>
          Jump to the next ring
        </button>
        <a href="?reset">Reset the phones and the time</a>
        <Select
          label="Backend"
          value={kind}
          options={problem ? ["fake"] : ["server", "fake"]}
          onChange={switchBackend}
        />
        {fake &&
          Object.entries(switches ?? {}).map(([name, on]) => (
            <Check
              key={name}
              label={name}
              checked={Boolean(on)}
              onChange={(checked) =>
                setSwitches({
                  ...Object.assign(fake.switches, { [name]: checked }),
                })
              }
            />
          ))}
      </header>
      {problem && (
        <p role="alert">{problem} The phones run on the fake backend.</p>
      )}
      {failure && <p role="alert">{failure}</p>}
      <main>
        {bays
          .filter(({ name }) => (alone ?? name) === name)
          .map((bay) => (
            <PhoneBay key={bay.name} {...bay} />
          ))}
      </main>
    </>
  );
}
