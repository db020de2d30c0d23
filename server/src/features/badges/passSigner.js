import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

const REQUIRED_VARIABLES = {
  typeIdentifier: 'PASS_TYPE_IDENTIFIER',
  teamIdentifier: 'PASS_TEAM_IDENTIFIER',
  certificateFile: 'PASS_CERTIFICATE_FILE',
  privateKeyFile: 'PASS_PRIVATE_KEY_FILE',
  wwdrCertificateFile: 'PASS_WWDR_CERTIFICATE_FILE',
};

function parseFile(settings, key, parseContent) {
  try {
    return parseContent(readFileSync(settings[key]));
  } catch (cause) {
    throw new Error(`${REQUIRED_VARIABLES[key]} could not be loaded: ${cause.message}`, { cause });
  }
}

// passkit-generator signs with mismatched values too, and Wallet then refuses the pass unexplained.
function assertConsistent(settings, { certificate, privateKey, wwdrCertificate }) {
  const { UID: typeIdentifier, OU: teamIdentifier } = certificate.toLegacyObject().subject;
  for (const [key, expectedValue] of Object.entries({ typeIdentifier, teamIdentifier })) {
    if (settings[key] !== expectedValue) {
      throw new Error(
        `${REQUIRED_VARIABLES[key]} must be the certificate's "${expectedValue}"; received "${settings[key]}"`,
      );
    }
  }
  if (!certificate.checkPrivateKey(privateKey)) {
    throw new Error('PASS_PRIVATE_KEY_FILE must hold the key of PASS_CERTIFICATE_FILE');
  }
  if (!certificate.verify(wwdrCertificate.publicKey)) {
    throw new Error('PASS_WWDR_CERTIFICATE_FILE must be the issuer of PASS_CERTIFICATE_FILE');
  }
}

/**
 * Reads and checks the files named in `config.walletPass`. Returns null when no variable is set,
 * and throws when they are incomplete or inconsistent, so that the server does not start.
 */
export function loadPassSigner(settings) {
  const requiredKeys = Object.keys(REQUIRED_VARIABLES);
  const missingKeys = requiredKeys.filter((key) => !settings[key]);
  if (missingKeys.length === requiredKeys.length) return null;
  if (missingKeys.length > 0) {
    const variableNames = missingKeys.map((key) => REQUIRED_VARIABLES[key]);
    throw new Error(`${variableNames.join(', ')} must be set with the other PASS_ variables`);
  }

  const parseCertificate = (content) => new X509Certificate(content);
  const certificate = parseFile(settings, 'certificateFile', parseCertificate);
  const wwdrCertificate = parseFile(settings, 'wwdrCertificateFile', parseCertificate);
  const privateKey = parseFile(settings, 'privateKeyFile', (key) =>
    createPrivateKey({ key, passphrase: settings.privateKeyPassphrase }),
  );
  assertConsistent(settings, { certificate, privateKey, wwdrCertificate });

  return {
    passTypeIdentifier: settings.typeIdentifier,
    teamIdentifier: settings.teamIdentifier,
    expiresAt: new Date(certificate.validTo),
    certificates: {
      wwdr: wwdrCertificate.toString(),
      signerCert: certificate.toString(),
      signerKey: privateKey.export({ type: 'pkcs1', format: 'pem' }),
    },
  };
}
