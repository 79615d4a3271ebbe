import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { RELAY_PATHS } from '../../../src/protocol/http';
import { MAX_PHOTO_BYTES, PHOTO_CONTENT_TYPE } from '../../../src/protocol/scan';
import { RelayError } from '../RelayError';
import { scanPhoto, type ScanServices } from '../scan/scanPhoto';
import { parseDevice } from './parseRequest';

const SIGNAL_DECORATOR = 'scanSignal';

interface ScanRouteOptions extends ScanServices {
  deadlineMs: number;
}

/** Returns a signal that aborts after `deadlineMs` or when the client disconnects. */
function createScanSignal(reply: FastifyReply, deadlineMs: number): AbortSignal {
  const controller = new AbortController();
  const deadlineTimer = setTimeout(() => {
    controller.abort(new RelayError('vision_timeout', `the scan exceeded ${deadlineMs} ms`));
  }, deadlineMs);
  // `request.signal` and the request's 'close' event also fire after a complete upload.
  reply.raw.once('close', () => {
    clearTimeout(deadlineTimer);
    if (!reply.raw.writableFinished) {
      controller.abort(new RelayError('bad_request', 'the client disconnected'));
    }
  });
  return controller.signal;
}

export async function registerScanRoute(
  server: FastifyInstance,
  { deadlineMs, ...services }: ScanRouteOptions,
): Promise<void> {
  server.decorateRequest(SIGNAL_DECORATOR, null);
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(PHOTO_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  // Runs before the body is read, so the deadline and the concurrency limit cover the upload.
  async function admitScan(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const releaseSlot = services.scanLimiter.acquireSlot(parseDevice(request).id);
    reply.raw.once('close', releaseSlot);
    request.setDecorator(SIGNAL_DECORATOR, createScanSignal(reply, deadlineMs));
  }

  server.post<{ Body: Buffer | undefined }>(
    RELAY_PATHS.scan,
    { bodyLimit: MAX_PHOTO_BYTES, onRequest: [server.rateLimit(), admitScan] },
    async request => {
      if (!request.body?.length) {
        throw new RelayError('bad_request', 'the body is empty; expected a JPEG');
      }
      const signal = request.getDecorator<AbortSignal>(SIGNAL_DECORATOR);
      return scanPhoto(services, parseDevice(request), request.body, signal);
    },
  );
}
