import { useTranslation } from "react-i18next";

import { ChoiceRow } from "../../../components/ChoiceRow";
import { SwitchRow } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { uses24h } from "../../../core/time/format";
import { useFormat } from "../../../hooks/useFormat";
import { useSelector } from "../../../hooks/useSelector";
import { Settings } from "../../../models/Settings";
import { useSetting } from "../hooks/useSetting";

const exampleTime = { hour: 19, minute: 30 };

export function DisplaySection() {
  const { t } = useTranslation();
  const format = useFormat();
  const is24h = useSelector(uses24h);
  const phoneUses24h = useSelector((state) => state.live.phoneUses24h);
  const [, saveUse24h] = useSetting("use24h");
  const [theme, saveTheme] = useSetting("theme");

  return (
    <Section title={t("settings.sections.display")}>
      <SwitchRow
        title={t("settings.use24h")}
        description={format.time(exampleTime)}
        icon="hours-24"
        checked={is24h}
        // Choosing the system's format stores null, so the app follows the system again.
        onChange={(checked) =>
          saveUse24h(checked === phoneUses24h ? null : checked)
        }
        testID="setting-use24h"
      />
      <ChoiceRow
        title={t("settings.theme.title")}
        icon="theme-light-dark"
        value={theme}
        options={Settings.entries.theme.options.map((value) => ({
          value,
          label: t(`settings.theme.${value}`),
        }))}
        onChange={saveTheme}
        testID="setting-theme"
      />
    </Section>
  );
}
