import { nextVersion, openVersion } from "../groups/versioned.ts";
import { type Handlers, writing } from "../http/handler.ts";

export const presetHandlers = {
  putPreset: writing(
    async ({ groupId, id, expectedVersion, ...fields }, write) => {
      const target = { groupId, id, expectedVersion };
      const { edit, stamp } = await nextVersion(write, "presets", target);
      return edit.put("presets", { ...fields, ...stamp });
    },
  ),

  deletePreset: writing(async (target, write) => {
    const { edit, held } = await openVersion(write, "presets", target);
    if (held) edit.remove("presets", held.id);
    return {};
  }),
} satisfies Partial<Handlers>;
