import { z } from 'zod';
import { endpoint } from './endpoint';
import { Done, Instant } from './shapes';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: "Tell that the server is up, its mode and its clock's time",
  access: 'public',
  reply: z.object({ mode: z.enum(['demo', 'serve']), now: Instant }),
});

export const getReadiness = endpoint({
  method: 'GET',
  path: '/ready',
  summary: 'Tell that the server reaches its database, its file store and its journal',
  access: 'public',
  reply: Done,
});
