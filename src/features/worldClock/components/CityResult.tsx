import { resolveZone } from "@social-clock/contract";
import { memo } from "react";

import { Row } from "../../../components/Row";
import type { Format } from "../../../core/time/format";
import { localTime } from "../../../core/time/zones";
import { type City, getCity } from "../services/cities";

/** At the default font scale. */
export const cityResultHeight = 60;

interface CityResultProps {
  cityIndex: number;
  locale: string;
  format: Format;
  /** The instant at which the current minute began. */
  minuteStart: number;
  onPick(city: City): void;
}

export const CityResult = memo(function CityResultRow({
  cityIndex,
  locale,
  format,
  minuteStart,
  onPick,
}: CityResultProps) {
  const city = getCity(cityIndex, locale);
  const details = [
    city.state,
    city.country,
    resolveZone(city.zone) && format.time(localTime(minuteStart, city.zone)),
  ];
  return (
    <Row
      title={city.name}
      description={details.filter(Boolean).join(" · ")}
      onPress={() => onPick(city)}
      testID="city-result"
    />
  );
});
