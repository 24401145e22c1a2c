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
  const land = extractLand(page, people);
  // A lone code may only look like a vehicle's, and a vehicle's papers have serials and addresses.
  const hasVehicle = vehicle.filter(({ shape }) => shape !== 'plateKind').length > 1;
  const hasLand = !hasVehicle || land.some(({ key }) => key === 'land.parcel');
  const assets = [...(hasLand ? land : []), ...(hasVehicle ? vehicle : [])];
  return [...findParties(page, people), ...assets, ...findPrice(page)];
}
