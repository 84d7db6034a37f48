import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import { useCore } from "../../../hooks/useCore";
import { useTask } from "../../../hooks/useFeedback";
import type { ScreenProps } from "../../../models/routes";
import { CitySearch } from "../components/CitySearch";
import type { City } from "../services/cities";
import { addWorldClock } from "../services/worldClocks";

export function CitySearchScreen({ navigation }: ScreenProps<"CitySearch">) {
  const { t } = useTranslation();
  const core = useCore();
  const { run } = useTask();

  const addCity = ({ zone, name }: City) =>
    run(async () => {
      await addWorldClock(core, { zone, cityLabel: name });
      navigation.goBack();
    });

  return (
    <Screen title={t("worldClock.add")} scroll={false} testID="city-search">
      <CitySearch onPick={addCity} />
    </Screen>
  );
}
