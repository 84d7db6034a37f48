import { splitPrecondition } from "@social-clock/contract";

import { openVersion, prepareNextVersion } from "../groups/versioned.ts";
import { type Handlers, writing } from "../http/handler.ts";

export const presetHandlers = {
  putPreset: writing(async (input, write) => {
    const { fields } = splitPrecondition(input);
    const { edit, metadata } = await prepareNextVersion(
      write,
      "presets",
      input,
    );
    return edit.put("presets", { ...fields, ...metadata });
  }),

  deletePreset: writing(async (target, write) => {
    const { edit, current } = await openVersion(write, "presets", target);
    if (current) edit.remove("presets", current.id);
    return {};
  }),
} satisfies Partial<Handlers>;
