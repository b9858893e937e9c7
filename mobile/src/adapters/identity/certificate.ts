import { ECParameters, ecdsaWithSHA256, id_ecPublicKey, id_secp256r1 } from '@peculiar/asn1-ecc';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  AlgorithmIdentifier,
  AttributeTypeAndValue,
  AttributeValue,
  Certificate,
  Name,
  RelativeDistinguishedName,
  SubjectPublicKeyInfo,
  TBSCertificate,
  Validity,
  Version,
} from '@peculiar/asn1-x509';
import { randomBytes } from 'react-native-quick-crypto';

const COMMON_NAME_OID = '2.5.4.3';
/** RFC 5280 reserves this time for a certificate that does not expire. */
const NO_EXPIRY = new Date('9999-12-31T23:59:59Z');

/** Returns the DER encoding. `publicKey` is an uncompressed P-256 point, and `signMessage` uses its private key. */
export async function createSelfSignedCertificate(
  publicKey: Uint8Array,
  signMessage: (message: Uint8Array) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const commonName = new AttributeTypeAndValue({
    type: COMMON_NAME_OID,
    value: new AttributeValue({ printableString: 'Crosslane' }),
  });
  const name = new Name([new RelativeDistinguishedName([commonName])]);
  const tbsCertificate = new TBSCertificate({
    version: Version.v3,
    // The leading 1 keeps the integer positive and its encoding minimal.
    serialNumber: Uint8Array.of(1, ...randomBytes(15)).buffer,
    signature: ecdsaWithSHA256,
    issuer: name,
    subject: name,
    validity: new Validity({ notBefore: new Date(0), notAfter: NO_EXPIRY }),
    subjectPublicKeyInfo: new SubjectPublicKeyInfo({
      algorithm: new AlgorithmIdentifier({
        algorithm: id_ecPublicKey,
        parameters: AsnConvert.serialize(new ECParameters({ namedCurve: id_secp256r1 })),
      }),
      subjectPublicKey: Uint8Array.from(publicKey).buffer,
    }),
  });
  const signature = await signMessage(new Uint8Array(AsnConvert.serialize(tbsCertificate)));
  const certificate = new Certificate({
    tbsCertificate,
    signatureAlgorithm: ecdsaWithSHA256,
    signatureValue: Uint8Array.from(signature).buffer,
  });
  return new Uint8Array(AsnConvert.serialize(certificate));
}
