import { limits } from '@city-market/core/limits';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../context';

export function isLoopback(address: string): boolean {
  return address === '::1' || /^(::ffff:)?127\./.test(address);
}

/** Security headers, and a generous cap on requests from one network address. */
export async function protect(app: FastifyInstance, settings: Settings): Promise<void> {
  const tiles = settings.mapboxToken ? ['https://api.mapbox.com'] : [];
  const ownFiles = ["'self'", 'data:', 'blob:'];
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: [...ownFiles, ...tiles],
        connectSrc: [...ownFiles, ...tiles],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    hsts: settings.publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
    // Mapbox checks a token's allowed sites against the origin that the browser sends.
    referrerPolicy: { policy: 'strict-origin' },
  });
  await app.register(rateLimit, {
    max: limits.requestsPerMinute,
    timeWindow: 60_000,
    allowList: (request) => settings.mode === 'sandbox' && isLoopback(request.ip),
  });
}
