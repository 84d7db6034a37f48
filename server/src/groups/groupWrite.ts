import type { Call } from "../http/call.ts";
import { transact } from "../http/transact.ts";
import type { GroupEdit, IdPrefixes } from "./groupEdit.ts";
import { openGroup } from "./openGroup.ts";
import { tryOptimisticWrite } from "./optimisticWrite.ts";

/**
 * Creates the handler of a write to one group's records. It tries the write without a transaction
 * first, which takes two round trips in place of six, and repeats it under locks if that saves nothing.
 *
 * @param getPrefetch Names the records that `apply` will `find`, so that they are read with the group.
 * @param apply May run twice, so it must make all its changes through `edit`.
 */
export function createGroupWrite<
  Input extends { groupId: string },
  Output extends object,
>(
  getPrefetch: (input: Input) => IdPrefixes,
  apply: (input: Input, edit: GroupEdit) => Promise<Output>,
) {
  return async (input: Input, call: Call): Promise<Output> => {
    const { groupId } = input;
    const applyInput = (edit: GroupEdit) => apply(input, edit);
    return (
      (await tryOptimisticWrite(
        call,
        groupId,
        getPrefetch(input),
        applyInput,
      )) ??
      transact(call, async (write) =>
        applyInput(await openGroup(write, groupId)),
      )
    );
  };
}
