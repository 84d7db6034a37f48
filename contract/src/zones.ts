/** Zones that IANA renamed. A phone's zone data may know either id alone. */
const renamedZones: [current: string, former: string][] = [
  ["Africa/Asmara", "Africa/Asmera"],
  ["America/Argentina/Buenos_Aires", "America/Buenos_Aires"],
  ["America/Argentina/Catamarca", "America/Catamarca"],
  ["America/Argentina/Cordoba", "America/Cordoba"],
  ["America/Argentina/Jujuy", "America/Jujuy"],
  ["America/Argentina/Mendoza", "America/Mendoza"],
  ["America/Atikokan", "America/Coral_Harbour"],
  ["America/Indiana/Indianapolis", "America/Indianapolis"],
  ["America/Kentucky/Louisville", "America/Louisville"],
  ["America/Nuuk", "America/Godthab"],
  ["Asia/Ho_Chi_Minh", "Asia/Saigon"],
  ["Asia/Kathmandu", "Asia/Katmandu"],
  ["Asia/Kolkata", "Asia/Calcutta"],
  ["Asia/Yangon", "Asia/Rangoon"],
  ["Atlantic/Faroe", "Atlantic/Faeroe"],
  ["Europe/Kyiv", "Europe/Kiev"],
  ["Pacific/Chuuk", "Pacific/Truk"],
  ["Pacific/Kanton", "Pacific/Enderbury"],
  ["Pacific/Pohnpei", "Pacific/Ponape"],
];

/** Zones too new for some phones, each with an older zone that keeps its time. */
const newZones: [zone: string, sameClock: string][] = [
  ["America/Ciudad_Juarez", "America/Denver"],
  ["America/Coyhaique", "America/Punta_Arenas"],
];

const currentIds = new Map(
  renamedZones.map(([current, former]) => [former, current]),
);
const otherIds = new Map([...renamedZones, ...currentIds, ...newZones]);

// In lower case, as Intl ignores case: the set cannot outgrow the zone database.
const usableIds = new Set<string>();

function isUsable(zone: string): boolean {
  if (usableIds.has(zone.toLowerCase())) return true;
  try {
    Intl.DateTimeFormat("en-US", { timeZone: zone });
  } catch {
    return false;
  }
  usableIds.add(zone.toLowerCase());
  return true;
}

/** The id under which this runtime knows the zone, if it knows it at all. */
export function resolveZone(zone: string): string | undefined {
  const other = otherIds.get(zone);
  return (other ? [zone, other] : [zone]).find(isUsable);
}

/** Today's id of a zone, for showing and comparing. */
export function currentZoneId(zone: string): string {
  return currentIds.get(zone) ?? zone;
}
