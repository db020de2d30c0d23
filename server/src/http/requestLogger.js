import { pinoHttp } from 'pino-http';

// The segment after these prefixes is a secret.
const SECRET_PATH_PATTERN = /\/(downloads|verify)\/.+/i;

function serializeRequest({ id, method, originalUrl }) {
  const [path] = originalUrl.split('?');
  return { id, method, path: path.replace(SECRET_PATH_PATTERN, '/$1/[redacted]') };
}

/** Logs each request's method, path, status and duration, and no header, query string or body. */
export function createRequestLogger({ logger }) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: serializeRequest,
      res: ({ statusCode }) => ({ statusCode }),
      err: ({ message }) => ({ message }),
    },
  });
}
