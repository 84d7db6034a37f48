import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";
import { supporterProductId } from "@social-clock/contract";

import type { ReceiptChecker } from "../context.ts";
import { appId, receiptRefused, storeUnavailable } from "./verdicts.ts";

interface AppleOptions {
  rootCertificate: Buffer;
  appleId: number;
  /** Asks Apple whether its signing certificates still stand. */
  onlineChecks: boolean;
}

function failedWith(error: unknown, status: VerificationStatus): boolean {
  return error instanceof VerificationException && error.status === status;
}

export function createAppleChecker(options: AppleOptions): ReceiptChecker {
  const { rootCertificate, appleId, onlineChecks } = options;
  const verifierFor = (environment: Environment) =>
    new SignedDataVerifier(
      [rootCertificate],
      onlineChecks,
      environment,
      appId,
      appleId,
    );
  // App Review and TestFlight buy in the sandbox. Apple's other two environments check no signature.
  const production = verifierFor(Environment.PRODUCTION);
  const sandbox = verifierFor(Environment.SANDBOX);

  return async ({ proof }) => {
    const transaction = await production
      .verifyAndDecodeTransaction(proof)
      .catch((error: unknown) => {
        if (!failedWith(error, VerificationStatus.INVALID_ENVIRONMENT))
          throw error;
        return sandbox.verifyAndDecodeTransaction(proof);
      })
      .catch((error: unknown) => {
        throw failedWith(
          error,
          VerificationStatus.RETRYABLE_VERIFICATION_FAILURE,
        )
          ? storeUnavailable("The App Store did not answer")
          : receiptRefused(
              "The App Store did not sign this purchase for this app",
            );
      });
    const { productId, revocationDate, environment, originalTransactionId } =
      transaction;
    if (productId !== supporterProductId || !originalTransactionId)
      throw receiptRefused("This purchase is of another product");
    if (revocationDate !== undefined)
      throw receiptRefused("This purchase was refunded");
    return { transactionId: `${environment}:${originalTransactionId}` };
  };
}
