import { useMemo, useSyncExternalStore } from "react";
import { useWindowDimensions } from "react-native";

import icon from "../../assets/icon.svg";
import { App } from "../../src/app/App";
import { LockScreenApp } from "../../src/app/LockScreenApp";
import type { Phone } from "../phone/phone";
import { Shade } from "./Shade";
import { WidgetGrid } from "./widgets/WidgetGrid";

const homePadding = 16;
const maxGridWidth = 380;

function getCurrentView({ app, data }: Phone) {
  if (app.foreground) return "app";
  if (data.power !== "on") return "locked";
  return app.alerts().length > 0 &&
    data.permissions.fullScreen &&
    data.permissions.notifications
    ? "ringing"
    : "home";
}

function HomeWidgets({ phone }: { phone: Phone }) {
  const { width } = useWindowDimensions();
  return (
    <WidgetGrid
      phone={phone}
      width={Math.min(maxGridWidth, width - 2 * homePadding)}
    />
  );
}

export function PhoneScreen({ phone }: { phone: Phone }) {
  const view = useSyncExternalStore(phone.watch, () => getCurrentView(phone));
  const core = useSyncExternalStore(phone.watch, phone.app.core);
  // A new process starts with new screens.
  const processKey = useMemo(() => core?.newId(), [core]);

  if (core && view === "app") return <App key={processKey} core={core} />;
  if (core && view === "ringing")
    return <LockScreenApp key={processKey} core={core} />;
  return (
    <main className="home" data-testid="home-screen">
      <Shade phone={phone} />
      {view === "home" && <HomeWidgets phone={phone} />}
      {view === "locked" ? (
        <button className="launcher" onClick={phone.unlock}>
          Unlock
        </button>
      ) : (
        <button className="launcher" onClick={() => phone.open()}>
          <img src={icon} alt="" />
          Social Clock
        </button>
      )}
    </main>
  );
}
