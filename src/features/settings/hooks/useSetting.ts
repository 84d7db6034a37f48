import { useCore } from "../../../hooks/useCore";
import { useAttempt } from "../../../hooks/useFeedback";
import { useSelector } from "../../../hooks/useSelector";
import type { Settings } from "../../../models/Settings";

/** Returns the setting `name` and a function that stores a new value or shows why it could not. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const { store } = useCore();
  const attempt = useAttempt();
  const value = useSelector((state) => state.settings[name]);

  const saveValue = (nextValue: Settings[Name]) =>
    attempt(() =>
      store.save(({ settings }) => {
        settings[name] = nextValue;
      }),
    );

  return [value, saveValue] as const;
}
