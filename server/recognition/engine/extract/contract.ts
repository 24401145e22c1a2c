import type { Finding } from './finding';
import { extractLand } from './land';
import type { PageText } from './page-text';
import { findParties } from './parties';
import { findPeople } from './people';
import { findPrice } from './price';
import { extractVehicle } from './vehicle';

export function extractContract(page: PageText): Finding[] {
  const people = findPeople(page);
  const vehicle = extractVehicle(page);
  const asset = vehicle.length > 1 ? vehicle : extractLand(page, people);
  return [...findParties(page, people), ...asset, ...findPrice(page)];
}
