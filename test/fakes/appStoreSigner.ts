import {KJUR} from 'jsrsasign';
import {generateKeyPairSync, randomInt, sign, X509Certificate} from 'node:crypto';
import {startLocalServer} from '../support/localServer';

const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const CA_EXTENSION = {extname: 'basicConstraints', cA: true, critical: true};
const SIGNATURE_ALGORITHM = 'SHA256withECDSA';
const VALID_FROM = '20200101000000Z';
const VALID_UNTIL = '20990101000000Z';

/** Without `issuer` the certificate is self-signed. */
function createCertificate(name, extensions, issuer) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: {type: 'spki', format: 'pem'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
  const pem = new KJUR.asn1.x509.Certificate({
    serial: {int: randomInt(1, 2 ** 31)},
    issuer: {str: `/CN=${issuer?.name ?? name}`},
    subject: {str: `/CN=${name}`},
    notbefore: VALID_FROM,
    notafter: VALID_UNTIL,
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: SIGNATURE_ALGORITHM,
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return {name, pem, privateKey, base64: new X509Certificate(pem).raw.toString('base64')};
}

function createOcspResponse(certificate, issuer) {
  const responder = createCertificate('responder', [{extname: 'extKeyUsage', array: ['ocspSigning']}], issuer);
  const certid = {alg: 'sha256', issuerCert: issuer.pem, subjectCert: certificate.pem};
  const response = new KJUR.asn1.ocsp.OCSPResponse({
    resstatus: 'successful',
    restype: 'ocspBasic',
    respid: {name: responder.pem},
    prodat: VALID_FROM,
    array: [{certid, status: {status: 'good'}, thisupdate: VALID_FROM, nextupdate: VALID_UNTIL}],
    sigalg: SIGNATURE_ALGORITHM,
    reskey: responder.privateKey,
    certs: [responder.pem],
  });
  return Buffer.from(response.tohex(), 'hex');
}

/** Signs like the App Store, with a self-made chain of three certificates and a local revocation (OCSP) server. */
export async function startAppStoreSigner() {
  const ocspResponses = new Map();
  const server = await startLocalServer((request, response) =>
    signer.isReachable ? response.end(ocspResponses.get(request.url)) : response.destroy(),
  );

  function issueCertificate(name, appleOid, extensions, issuer) {
    const ocspExtension = {extname: 'authorityInfoAccess', array: [{ocsp: `${server.url}/${name}`}]};
    const appleExtension = {extname: appleOid, extn: {null: ''}};
    const certificate = createCertificate(name, [...extensions, ocspExtension, appleExtension], issuer);
    ocspResponses.set(`/${name}`, createOcspResponse(certificate, issuer));
    return certificate;
  }

  const root = createCertificate('root', [CA_EXTENSION]);
  const intermediate = issueCertificate('intermediate', APPLE_INTERMEDIATE_OID, [CA_EXTENSION], root);
  const leaf = issueCertificate('leaf', APPLE_LEAF_OID, [], intermediate);

  const signer = {
    close: server.close,
    isReachable: true,
    rootCertificateBase64: root.base64,
    signPayload(payload) {
      const header = {alg: 'ES256', x5c: [leaf, intermediate, root].map(({base64}) => base64)};
      const content = [header, payload].map(part => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.');
      const signature = sign('sha256', Buffer.from(content), {key: leaf.privateKey, dsaEncoding: 'ieee-p1363'});
      return `${content}.${signature.toString('base64url')}`;
    },
  };
  return signer;
}
