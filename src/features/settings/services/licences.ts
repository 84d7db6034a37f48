import licences from "./licences.generated.json";

export interface LicenceEntry {
  name: string;
  /** An SPDX identifier. */
  licenceId: string;
  /** The copyright notice or attribution. */
  notice: string;
  text: string;
}

const textsById: Record<string, string> = licences.texts;

export function getLicenceEntries(
  category: "assets" | "libraries",
): LicenceEntry[] {
  return licences[category].map(([name = "", licenceId = "", notice = ""]) => ({
    name,
    licenceId,
    notice,
    text: textsById[licenceId] ?? "",
  }));
}
