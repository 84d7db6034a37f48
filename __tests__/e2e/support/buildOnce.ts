import { buildPreview } from "../../../dev/buildPreview";

/** A development build, so that React's warnings reach the console and fail the tests. */
export default async function buildOnce() {
  const { folder, remove } = await buildPreview("development");
  process.env.PREVIEW_FOLDER = folder;
  return remove;
}
