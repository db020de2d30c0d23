import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DAY_MS } from '@respruce/rules';
import forge from 'node-forge';

const TYPE_IDENTIFIER = 'pass.org.respruce.development';
const TEAM_IDENTIFIER = 'DEVTEAM000';
const USER_ID_OID = '0.9.2342.19200300.100.1.1';

/** Creates a key and a certificate for `subject`, signed by `issuer`, or self-signed without one. */
function createIdentity(subject, issuer) {
  const keyPair = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
  });
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(keyPair.publicKey);
  certificate.serialNumber = issuer ? '02' : '01';
  certificate.validity.notBefore = new Date(Date.now() - DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + 365 * DAY_MS);
  certificate.setSubject(subject);
  certificate.setIssuer(issuer?.subject ?? subject);
  certificate.setExtensions([{ name: 'basicConstraints', cA: !issuer }]);
  const signingKey = forge.pki.privateKeyFromPem(issuer?.privateKeyPem ?? keyPair.privateKey);
  certificate.sign(signingKey, forge.md.sha256.create());
  return {
    subject,
    privateKeyPem: keyPair.privateKey,
    certificatePem: forge.pki.certificateToPem(certificate),
  };
}

function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'respruce-pass-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/**
 * Writes a throwaway pass certificate and its authority, and returns the PASS_ variables for them.
 * Its passes are well formed, but Apple Wallet trusts only certificates that Apple has issued.
 */
export function createPassEnvironment() {
  const authority = createIdentity([{ name: 'commonName', value: 'Respruce Development CA' }]);
  const signer = createIdentity(
    [
      { type: USER_ID_OID, value: TYPE_IDENTIFIER },
      { name: 'commonName', value: `Pass Type ID: ${TYPE_IDENTIFIER}` },
      { name: 'organizationalUnitName', value: TEAM_IDENTIFIER },
    ],
    authority,
  );

  const outputDirectory = createTemporaryDirectory();
  function writePem(fileName, pem) {
    const filePath = path.join(outputDirectory, fileName);
    writeFileSync(filePath, pem);
    return filePath;
  }

  return {
    PASS_TYPE_IDENTIFIER: TYPE_IDENTIFIER,
    PASS_TEAM_IDENTIFIER: TEAM_IDENTIFIER,
    PASS_CERTIFICATE_FILE: writePem('certificate.pem', signer.certificatePem),
    PASS_PRIVATE_KEY_FILE: writePem('private-key.pem', signer.privateKeyPem),
    PASS_WWDR_CERTIFICATE_FILE: writePem('authority.pem', authority.certificatePem),
  };
}
