import * as v from "valibot";

/** `proof` is Apple's signed transaction or Google's purchase token. */
export const Receipt = v.object({
  store: v.picklist(["apple", "google"]),
  proof: v.pipe(
    v.string(),
    v.regex(/^[!-~]{1,32000}$/, "must be the store's receipt"),
  ),
});
export type Receipt = v.InferOutput<typeof Receipt>;

/** The one product, under the same id in both stores. */
export const supporterProductId = "app.socialclock.supporter";
