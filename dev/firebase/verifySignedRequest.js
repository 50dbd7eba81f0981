const crypto = require('node:crypto');

const ALGORITHM = 'GOOG4-RSA-SHA256';

function createStringToSign({ method, headers }, url) {
  const query = new URLSearchParams(url.searchParams);
  query.delete('X-Goog-Signature');
  query.sort();

  const signedHeaders = query.get('X-Goog-SignedHeaders') ?? '';
  // The Cloud Storage client signs the host without its port.
  const headerValues = { ...headers, host: url.hostname };
  const canonicalRequest = [
    method,
    url.pathname,
    query.toString(),
    ...signedHeaders.split(';').map(name => `${name}:${headerValues[name]}`),
    '',
    signedHeaders,
    'UNSIGNED-PAYLOAD',
  ].join('\n');

  return [
    ALGORITHM,
    query.get('X-Goog-Date'),
    query.get('X-Goog-Credential')?.replace(/^[^/]*\//, ''),
    crypto.hash('sha256', canonicalRequest),
  ].join('\n');
}

function hasUnsignedExtensionHeader({ headers }, query) {
  const signedNames = query.get('X-Goog-SignedHeaders').split(';');
  return Object.keys(headers).some(
    name => name.startsWith('x-goog-') && !signedNames.includes(name),
  );
}

function getExpiryTime(query) {
  const isoDate = query
    .get('X-Goog-Date')
    .replace(/^(....)(..)(..)T(..)(..)/, '$1-$2-$3T$4:$5:');
  return Date.parse(isoDate) + Number(query.get('X-Goog-Expires')) * 1000;
}

/** Returns null for a valid V4 signed request, else `{ status, code }`. */
function verifySignedRequest({ request, url, publicKey, time }) {
  const query = url.searchParams;
  const isSignatureValid = crypto
    .createVerify('RSA-SHA256')
    .update(createStringToSign(request, url))
    .verify(publicKey, query.get('X-Goog-Signature') ?? '', 'hex');

  if (!isSignatureValid) {
    return { status: 403, code: 'SignatureDoesNotMatch' };
  }
  if (hasUnsignedExtensionHeader(request, query)) {
    return { status: 400, code: 'MalformedSecurityHeader' };
  }
  if (time > getExpiryTime(query)) {
    return { status: 400, code: 'ExpiredToken' };
  }
  return null;
}

module.exports = { verifySignedRequest };
