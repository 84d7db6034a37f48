import { useState } from "react";

import type { Permissions } from "../../src/models/Permissions";
import type { PhoneData } from "../phone/hardware";
import { Check, Select } from "./Controls";
import { permissionNames } from "./permissionNames";
import { Shade } from "./Shade";
import { usePhone } from "./usePhone";
import { WidgetGrid } from "./widgets/WidgetGrid";

type Simulator = NonNullable<Window["simulator"]>;

const controlsWidth = 200;
const zones = Intl.supportedValuesOf("timeZone");

function PhoneControls({ phone, setTextScale }: Simulator) {
  usePhone(phone);
  const [largeText, setLargeText] = useState(false);
  const { name, data } = phone;
  return (
    <aside style={{ width: controlsWidth }}>
      <h2>Phone {name}</h2>
      <a href={`?phone=${name}`}>Open alone</a>
      <Select
        label="Zone"
        value={data.zone}
        options={zones}
        onChange={phone.setZone}
      />
      <Select
        label="Language"
        value={data.locale}
        options={["en-GB", "en-US", "de-DE", "ja-JP"]}
        onChange={phone.setLocale}
      />
      <Check
        label="Airplane mode"
        checked={data.airplane}
        onChange={phone.setAirplane}
      />
      <Check
        label="200% text"
        checked={largeText}
        onChange={(large) => {
          setLargeText(large);
          setTextScale(large ? 2 : 1);
        }}
      />
      <fieldset>
        <legend>Permissions</legend>
        {(Object.keys(permissionNames) as (keyof Permissions)[]).map(
          (permission) => (
            <Check
              key={permission}
              label={permissionNames[permission]}
              checked={data.permissions[permission]}
              onChange={(granted) => phone.setPermission(permission, granted)}
            />
          ),
        )}
      </fieldset>
      <button onClick={phone.leave}>Home</button>
      <button onClick={phone.kill}>Close the app</button>
      <button onClick={() => phone.reboot()}>Reboot</button>
      <button onClick={() => phone.reboot({ locked: true })}>
        Reboot and stay locked
      </button>
      <Shade phone={phone} />
      <WidgetGrid phone={phone} width={controlsWidth} />
    </aside>
  );
}

interface PhoneBayProps {
  name: string;
  data: Partial<PhoneData>;
}

/** One phone in its frame, with its controls beside it. */
export function PhoneBay({ name, data }: PhoneBayProps) {
  const [simulator, setSimulator] = useState<Simulator>();
  return (
    <section className="bay" aria-label={`Phone ${name}`}>
      <iframe
        title={`Phone ${name}`}
        allow="autoplay"
        src={`phone.html?${new URLSearchParams({ name, data: JSON.stringify(data) })}`}
        ref={(frame) =>
          frame?.addEventListener(
            "simulator",
            () => setSimulator(frame.contentWindow?.simulator),
            { once: true },
          )
        }
      />
      {simulator && <PhoneControls {...simulator} />}
    </section>
  );
}
