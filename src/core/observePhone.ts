import type { LiveState } from "../models/State";
import type { Context } from "./context";
import { readPhoneSettings } from "./platform/phoneSettings";

/** Brings the live state up to date with the phone. A check that fails leaves its last answer standing. */
export async function observePhone({
  services,
  store,
  time,
  work,
  i18n,
}: Context): Promise<void> {
  const settings = readPhoneSettings(services);
  if (settings.locale !== i18n.language) i18n.changeLanguage(settings.locale);
  // The stored anchor must be read before it is moved.
  if (store.get().live.storage !== "unread") time.observe();
  store.apply(({ live }) => Object.assign(live, settings));

  const note = <Answer>(
    check: Promise<Answer>,
    record: (live: LiveState, answer: Answer) => void,
  ) =>
    work.track(
      check.then((answer) => store.apply(({ live }) => record(live, answer))),
      "observePhone",
    );

  await Promise.all([
    note(services.permissions.check(), (live, permissions) =>
      Object.assign(live.permissions, permissions),
    ),
    note(services.network.isOnline(), (live, online) =>
      Object.assign(live, { online }),
    ),
  ]);
}
