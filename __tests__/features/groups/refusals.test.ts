import { describeFailure } from "../../../src/core/failure";
import { createFamily } from "../../core/sync/scene";

it("tells a member that a forbidden change could not be saved", async () => {
  const { ben, groupId } = await createFamily();
  const message = await ben.core.sync
    .call("updateGroup", { groupId, name: "Ben's group" })
    .catch((error) => describeFailure(ben.core.i18n.t, error));
  expect(message).toMatch(/^Your change could not be saved\. .*Ask its owner/);
});
