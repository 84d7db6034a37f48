import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Dialog } from "../../../components/Dialog";
import { Row } from "../../../components/Row";
import { useCore } from "../../../hooks/useCore";
import { useAttempt } from "../../../hooks/useFeedback";
import type { City } from "../services/cities";
import { formatZoneLabel } from "../services/formatZoneLabel";
import { requireKnownZone } from "../services/worldClocks";
import { CitySearch } from "./CitySearch";

interface ZoneRowProps {
  value: string;
  onChange(zone: string): void;
  disabled?: boolean;
}

export function ZoneRow({ value, onChange, disabled }: ZoneRowProps) {
  const { t } = useTranslation();
  const core = useCore();
  const attempt = useAttempt();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const selectCity = ({ zone }: City) =>
    attempt(() => {
      setIsDialogOpen(false);
      requireKnownZone(core, zone);
      onChange(zone);
    });

  return (
    <>
      <Row
        title={t("worldClock.zone")}
        description={formatZoneLabel(value)}
        icon="map-marker-outline"
        onPress={() => setIsDialogOpen(true)}
        disabled={disabled}
        testID="zone-row"
      />
      {isDialogOpen && (
        <Dialog
          title={t("worldClock.zone")}
          holds="list"
          onClose={() => setIsDialogOpen(false)}
          testID="zone-dialog"
        >
          <View style={styles.search}>
            <CitySearch onPick={selectCity} />
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { height: 480, flexShrink: 1 },
});
