import type { FastifyInstance } from 'fastify';
import { RELAY_PATHS } from '../../../src/protocol/http';
import { bonusRequestSchema, creditBonus, type QuotaResponse } from '../../../src/protocol/quota';
import type { QuotaRepository } from '../database/quotaRepository';
import { parseDevice, parseInput } from './parseRequest';

export async function registerQuotaRoutes(
  server: FastifyInstance,
  { quotaRepository }: { quotaRepository: QuotaRepository },
): Promise<void> {
  server.get(RELAY_PATHS.quota, async (request): Promise<QuotaResponse> => {
    return { quota: await quotaRepository.getQuota(parseDevice(request)) };
  });

  // Rate-limited because each new device id adds a row.
  server.post(
    RELAY_PATHS.bonus,
    { config: { rateLimit: {} } },
    async (request): Promise<QuotaResponse> => {
      const device = parseDevice(request);
      const bonusRequest = parseInput(bonusRequestSchema, request.body);
      const quota = await quotaRepository.updateQuota(device, state =>
        creditBonus(state, bonusRequest),
      );
      return { quota };
    },
  );
}
