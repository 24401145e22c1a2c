import { accountsCapability } from './accounts';
import { alertsCapability } from './alerts';
import { casesCapability } from './cases';
import { draftingCapability } from './drafting';
import { identityCapability } from './identity';
import { integrityCapability } from './integrity';
import { officesCapability } from './offices';
import { platformCapability } from './platform';
import { privacyCapability } from './privacy';
import { recognitionCapability } from './recognition';
import { riskCapability } from './risk';
import { signingCapability } from './signing';
import { statisticsCapability } from './statistics';
import { syncCapability } from './sync';
import { uploadsCapability } from './uploads';
import { workflowsCapability } from './workflows';
import type { Capability } from './platform/capability';

export const CAPABILITIES: Capability[] = [
  platformCapability,
  alertsCapability,
  accountsCapability,
  officesCapability,
  uploadsCapability,
  identityCapability,
  casesCapability,
  recognitionCapability,
  draftingCapability,
  riskCapability,
  signingCapability,
  integrityCapability,
  syncCapability,
  statisticsCapability,
  privacyCapability,
  workflowsCapability,
];
