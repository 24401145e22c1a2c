import type * as Phone from './background-task';

/** A closed browser tab runs nothing. Its queue is sent when it is opened again. */
export const runInBackground: typeof Phone.runInBackground = async () => undefined;
