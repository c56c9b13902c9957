import { z } from 'zod';
import { defineEndpoint } from './endpoint.ts';

export const healthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answer 200 once the database answers.',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});
