const crypto = require('node:crypto');
const { once } = require('node:events');
const http = require('node:http');
const consumers = require('node:stream/consumers');
const { promisify } = require('node:util');
const { BUCKET_NAME } = require('./backendConfig');
const { createVersionedBucket } = require('./createVersionedBucket');
const { verifySignedRequest } = require('./verifySignedRequest');

const JSON_API_PATH = `/storage/v1/b/${BUCKET_NAME}/o`;
const METADATA_PREFIX = 'x-goog-meta-';
const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, PUT',
  'access-control-allow-headers': '*',
  'access-control-expose-headers': '*',
};

const createJsonReply = (status, value) => ({
  status,
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(value),
});

const createXmlErrorReply = ({ status, code }) => ({
  status,
  headers: { 'content-type': 'application/xml' },
  body: `<Error><Code>${code}</Code></Error>`,
});

const parseObjectName = (url, basePath) =>
  decodeURIComponent(url.pathname.slice(basePath.length + 1));

function handleJsonApiRequest(bucket, { method }, url) {
  const query = url.searchParams;
  if (url.pathname === JSON_API_PATH) {
    const items = bucket.listResources({
      prefix: query.get('prefix') ?? '',
      includeNoncurrent: query.get('versions') === 'true',
    });
    return createJsonReply(200, { kind: 'storage#objects', items });
  }
  const name = parseObjectName(url, JSON_API_PATH);
  const version = bucket.findVersion(name, query.get('generation'));
  if (!version) {
    const error = { code: 404, message: `No such object: ${name}` };
    return createJsonReply(404, { error });
  }
  if (method === 'DELETE') {
    bucket.deleteVersion(name, query.get('generation'));
    return { status: 204 };
  }
  return createJsonReply(200, version.resource);
}

function putObject(bucket, name, headers, content) {
  const [minimum, maximum] = headers['x-goog-content-length-range']
    .split(',')
    .map(Number);
  if (content.length < minimum || content.length > maximum) {
    const code = content.length < minimum ? 'EntityTooSmall' : 'EntityTooLarge';
    return createXmlErrorReply({ status: 400, code });
  }
  const liveGeneration = bucket.findVersion(name)?.resource.generation ?? '0';
  if (headers['x-goog-if-generation-match'] !== liveGeneration) {
    return createXmlErrorReply({ status: 412, code: 'PreconditionFailed' });
  }
  const metadata = Object.fromEntries(
    Object.entries(headers)
      .filter(([header]) => header.startsWith(METADATA_PREFIX))
      .map(([header, value]) => [header.slice(METADATA_PREFIX.length), value]),
  );
  const { generation } = bucket.addVersion(name, content, metadata);
  return { status: 200, headers: { 'x-goog-generation': generation } };
}

function getObject(bucket, name, generation) {
  const version = bucket.findVersion(name, generation);
  if (!version) {
    return createXmlErrorReply({ status: 404, code: 'NoSuchKey' });
  }
  return {
    status: 200,
    headers: {
      'content-type': 'application/json',
      'content-length': version.resource.size,
    },
    body: version.content,
  };
}

/**
 * Serves, on loopback and from memory, the part of Cloud Storage that backup
 * uses: V4 signed PUT and GET, and the JSON API's object get, list and delete.
 * Resolves to `{ url, privateKey, stop }`; `privateKey` signs its URLs.
 */
async function startObjectStore({ port = 0, clock = { getTime: Date.now } }) {
  const bucket = createVersionedBucket(clock);
  const { publicKey, privateKey } = await promisify(crypto.generateKeyPair)(
    'rsa',
    { modulusLength: 2048 },
  );

  async function handleSignedRequest(request, url) {
    if (request.method === 'OPTIONS') {
      return { status: 204 };
    }
    const time = clock.getTime();
    const failure = verifySignedRequest({ request, url, publicKey, time });
    if (failure) {
      return createXmlErrorReply(failure);
    }
    const name = parseObjectName(url, `/${BUCKET_NAME}`);
    return request.method === 'PUT'
      ? putObject(
          bucket,
          name,
          request.headers,
          await consumers.buffer(request),
        )
      : getObject(bucket, name, url.searchParams.get('generation'));
  }

  async function handleRequest(request) {
    const url = new URL(request.url, `http://${request.headers.host}`);
    if (url.pathname.startsWith(JSON_API_PATH)) {
      return handleJsonApiRequest(bucket, request, url);
    }
    const reply = await handleSignedRequest(request, url);
    return { ...reply, headers: { ...reply.headers, ...CORS_HEADERS } };
  }

  const server = http.createServer(async (request, response) => {
    const { status, headers, body } = await handleRequest(request).catch(
      error => ({ status: 500, body: error.message }),
    );
    response.writeHead(status, headers).end(body);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Whether the server at `url` is a dev object store of this project. */
async function isObjectStore(url) {
  try {
    const response = await fetch(`${url}${JSON_API_PATH}`, {
      signal: AbortSignal.timeout(30000),
    });
    return (await response.json()).kind === 'storage#objects';
  } catch {
    return false;
  }
}

module.exports = { isObjectStore, startObjectStore };
