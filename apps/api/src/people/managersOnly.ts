import type { FastifyRequest } from 'fastify';
import { ApiError } from '../platform/http/ApiError.ts';

export async function managersOnly({ user }: Pick<FastifyRequest, 'user'>): Promise<void> {
  if (user.role !== 'manager') throw new ApiError('forbidden', 'Only a manager can do this');
}
