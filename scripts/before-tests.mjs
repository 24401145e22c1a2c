// Worker threads run from dist/, also in tests.
export { buildServer as setup } from './steps.mjs';
