import { generateKeyPairSync, sign, X509Certificate } from "node:crypto";

import { supporterProductId } from "@social-clock/contract";
import jsrsasign from "jsrsasign";

const isAuthority = { extname: "basicConstraints", cA: true };
const marker = (extname) => ({ extname, extn: { null: "" } });

function issue(name, issuer, ext) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });
  const signer = issuer ?? { name, privateKey };
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${signer.name}` },
    subject: { str: `/CN=${name}` },
    notbefore: "260101000000Z",
    notafter: "280101000000Z",
    sbjpubkey: publicKey,
    ext,
    sigalg: "SHA256withECDSA",
    cakey: signer.privateKey,
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

const encode = (value) =>
  Buffer.from(JSON.stringify(value)).toString("base64url");

/** Three certificates shaped like the App Store's, under a root of our own. */
export function createChain() {
  const root = issue("Root", null, [isAuthority]);
  const middle = issue("Middle", root, [
    isAuthority,
    marker("1.2.840.113635.100.6.2.1"),
  ]);
  const leaf = issue("Leaf", middle, [marker("1.2.840.113635.100.6.11.1")]);
  const x5c = [leaf, middle, root].map(({ der }) => der.toString("base64"));

  function receipt(fields = {}, key = leaf.privateKey) {
    const transaction = {
      bundleId: "app.socialclock",
      productId: supporterProductId,
      environment: "Production",
      transactionId: "2000001",
      originalTransactionId: "2000001",
      signedDate: Date.UTC(2027, 0, 11),
      ...fields,
    };
    const signed = [{ alg: "ES256", x5c }, transaction].map(encode).join(".");
    const signature = sign("sha256", signed, {
      key,
      dsaEncoding: "ieee-p1363",
    });
    return {
      store: "apple",
      proof: `${signed}.${signature.toString("base64url")}`,
    };
  }

  return { root, receipt };
}
