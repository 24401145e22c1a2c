export { freePort } from '../platform/http/free-port';
