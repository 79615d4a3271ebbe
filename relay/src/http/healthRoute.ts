import type { FastifyInstance } from 'fastify';
import { RELAY_PATHS } from '../../../src/protocol/http';
import type { QuotaRepository } from '../database/quotaRepository';

export async function registerHealthRoute(
  server: FastifyInstance,
  { quotaRepository }: { quotaRepository: QuotaRepository },
): Promise<void> {
  server.get(RELAY_PATHS.health, async () => {
    await quotaRepository.checkHealth();
    return { status: 'ok' };
  });
}
