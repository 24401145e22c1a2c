export { api, upload } from './client';
export { refreshAll, useAction, useCommand, useQueuedCommand } from './commands';
export { serverNow, useIsDemo, useNow, useOnline } from './connection';
export type { Batch } from './outbox/batch';
export { queueWrites, type BatchBuilder, type Queued } from './outbox/queue-writes';
export { useOutbox } from './outbox/store';
export { useEndpoint, useFile, usePagedEndpoint, type PagedList } from './reads';
