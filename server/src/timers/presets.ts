import { splitPrecondition } from "@social-clock/contract";

import { createGroupWrite } from "../groups/groupWrite.ts";
import { findEditable, prepareNextVersion } from "../groups/versioned.ts";
import type { Handlers } from "../http/handler.ts";

export const presetHandlers = {
  putPreset: createGroupWrite(
    ({ id }) => ({ presets: id }),
    async (input, edit) => {
      const { fields } = splitPrecondition(input);
      const { metadata } = await prepareNextVersion(edit, "presets", input);
      return edit.put("presets", { ...fields, ...metadata });
    },
  ),

  deletePreset: createGroupWrite(
    ({ id }) => ({ presets: id }),
    async (target, edit) => {
      const current = await findEditable(edit, "presets", target);
      if (current) edit.remove("presets", current.id);
      return {};
    },
  ),
} satisfies Partial<Handlers>;
