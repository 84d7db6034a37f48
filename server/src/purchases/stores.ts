import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";

import * as v from "valibot";

import { readSettings } from "../config.ts";
import { type ReceiptChecker, refuseReceipts } from "../context.ts";

/** A setting that names a file, which is read at start-up so that a wrong one fails then. */
function fileOf<Content>(what: string, read: (bytes: Buffer) => Content) {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return read(readFileSync(dataset.value));
      } catch {
        addIssue({ message: `must name a readable file that holds ${what}` });
        return NEVER;
      }
    }),
  );
}

function readServiceAccount(bytes: Buffer) {
  const { client_email: email, private_key: key } = v.parse(
    v.object({ client_email: v.string(), private_key: v.string() }),
    JSON.parse(new TextDecoder().decode(bytes)),
  );
  createPrivateKey(key);
  return { email, key };
}

const Settings = v.pipe(
  v.object({
    APPLE_APP_ID: v.optional(
      v.pipe(v.string(), v.digits("must be the app's numeric Apple ID")),
    ),
    APPLE_ROOT_CERTIFICATE_FILE: v.optional(
      fileOf("a certificate", (bytes) => new X509Certificate(bytes).raw),
    ),
    GOOGLE_SERVICE_ACCOUNT_FILE: v.optional(
      fileOf("a service account's JSON key", readServiceAccount),
    ),
  }),
  v.forward(
    v.check(
      (env) => !env.APPLE_APP_ID === !env.APPLE_ROOT_CERTIFICATE_FILE,
      "and APPLE_ROOT_CERTIFICATE_FILE must be set together",
    ),
    ["APPLE_APP_ID"],
  ),
);

/** A store with no settings has its receipts refused, and its library is never loaded. */
export async function createStoreChecker(
  environment: NodeJS.ProcessEnv,
): Promise<ReceiptChecker> {
  const env = readSettings(Settings, environment);
  const checkers = { apple: refuseReceipts, google: refuseReceipts };
  if (env.APPLE_ROOT_CERTIFICATE_FILE) {
    const { createAppleChecker } = await import("./apple.ts");
    checkers.apple = createAppleChecker({
      rootCertificate: env.APPLE_ROOT_CERTIFICATE_FILE,
      appleId: Number(env.APPLE_APP_ID),
      onlineChecks: true,
    });
  }
  if (env.GOOGLE_SERVICE_ACCOUNT_FILE) {
    const { createGoogleChecker, serviceAccount } = await import("./google.ts");
    const { email, key } = env.GOOGLE_SERVICE_ACCOUNT_FILE;
    checkers.google = createGoogleChecker(serviceAccount(email, key));
  }
  return (receipt) => checkers[receipt.store](receipt);
}
