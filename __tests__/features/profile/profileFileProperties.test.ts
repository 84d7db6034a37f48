import fc from "fast-check";

import { importProfile } from "../../../src/features/profile/services/importProfile";
import { createScene } from "../../core/sync/scene";
import { generateProfileFile } from "./arbitraries";
import { exportText, importFile, snapshotDevice } from "./support";

const seed = 20270111;
const validFile = generateProfileFile(createScene().time.now());

const splicedFile = fc
  .tuple(validFile, fc.nat(), fc.nat(8), fc.uint8Array({ maxLength: 4 }))
  .map(([file, offset, deleteCount, insertedBytes]) => {
    const bytes = [...Buffer.from(JSON.stringify(file))];
    bytes.splice(offset % bytes.length, deleteCount, ...insertedBytes);
    return Uint8Array.from(bytes);
  });

function listProperties(node) {
  if (typeof node !== "object" || node === null) return [];
  return Object.keys(node).flatMap((key) => [
    { parent: node, key },
    ...listProperties(node[key]),
  ]);
}

const fileWithReplacedValue = fc
  .tuple(validFile, fc.nat(), fc.option(fc.jsonValue(), { nil: undefined }))
  .map(([file, index, value]) => {
    const copy = structuredClone(file);
    const properties = listProperties(copy);
    const { parent, key } = properties[index % properties.length];
    parent[key] = value;
    return JSON.stringify(copy);
  });

describe("the profile file", () => {
  it("is unchanged by an export followed by an import on another phone", () =>
    fc.assert(
      fc.asyncProperty(validFile, async (file) => {
        const scene = createScene();
        const source = await scene.openPhone();
        const target = await scene.openPhone();
        await importProfile(source.core, file);
        await importFile(target, await exportText(source));
        expect(JSON.parse(await exportText(target))).toEqual(file);
      }),
      { seed, numRuns: 60 },
    ));

  it.each([
    ["arbitrary bytes", fc.uint8Array()],
    ["arbitrary JSON", fc.json()],
    ["spliced bytes", splicedFile],
    ["one replaced value", fileWithReplacedValue],
  ])(
    "with %s is imported, or refused without a change, and never crashes",
    (_, contents) =>
      fc.assert(
        fc.asyncProperty(contents, async (content) => {
          const phone = await createScene().openPhone();
          const snapshot = snapshotDevice(phone);
          const result = await importFile(phone, content);
          expect(result).toMatch(
            /^imported$|isn't a valid profile|Update the app/,
          );
          expect(snapshotDevice(phone) !== snapshot).toBe(
            result === "imported",
          );
          expect(phone.app.crashes).toEqual([]);
        }),
        { seed, numRuns: 100 },
      ),
  );
});
