import { VEHICLE_BRANDS } from '../values/lexicon';
import { contestedIf, found, type Finding } from './finding';
import { findLabels, valuesOf } from './labels';
import { shaped } from './matchers';
import { flowFrom, textOf, type PageText, type Token } from './page-text';
import { findPeople, peopleAs } from './people';

const PLATE = [
  'bien so',
  'bien so dang ky',
  'bien so xe',
  'bien kiem soat',
  'bks',
  'so dang ky',
  'bien dang ky',
  'plate',
  'number plate',
];
const CHASSIS = [
  'so khung',
  'khung so',
  'so suon',
  'so vin',
  'vin',
  'chassis',
  'chassis no',
  'chassis n',
];
const ENGINE = ['so may', 'may so', 'so dong co', 'engine', 'engine no', 'engine n'];
const BRAND = [
  'nhan hieu',
  'nhan hieu xe',
  'hang xe',
  'hang san xuat',
  'xe hieu',
  'hieu xe',
  'brand',
];
const PRINTED_PLATE = /^\d\d ?-? ?[A-Z][A-Z\d]? ?[- ] ?(?:\d{3}\.\d\d|\d{4,5})\W*$/;

export function extractVehicleRegistration(page: PageText): Finding[] {
  return [...peopleAs('owner', findPeople(page)), ...extractVehicle(page)];
}

/** The vehicle that a registration or a contract describes. */
export function extractVehicle(page: PageText): Finding[] {
  const plates = valuesOf(page, PLATE, shaped('plate'));
  const areSeveral = new Set(plates.map(tokens => textOf(tokens).replace(/\W/g, ''))).size > 1;
  const numbers = [
    ...found('vehicle.plate', 'plate', plates[0] ?? unlabelledPlate(page)),
    ...found('vehicle.chassis', 'chassis', valuesOf(page, CHASSIS, shaped('chassis'))[0]),
    ...found('vehicle.engine', 'engine', valuesOf(page, ENGINE, shaped('engine'))[0]),
  ];
  if (numbers.length === 0) return [];
  const brand = valuesOf(page, BRAND, shaped('brand'))[0] ?? unlabelledBrand(page);
  return [...numbers, ...found('vehicle.brand', 'brand', brand)].map(contestedIf(areSeveral));
}

function unlabelledPlate(page: PageText): Token[] | null | undefined {
  return page.tokens
    .map(token => shaped('plate')(flowFrom(token)))
    .find(tokens => tokens && PRINTED_PLATE.test(textOf(tokens)));
}

function unlabelledBrand(page: PageText): Token[] | null | undefined {
  const [label] = findLabels(
    page,
    VEHICLE_BRANDS.map(brand => brand.toLowerCase()),
  );
  // A make that is not listed still shows by its capitals: `một xe DETECH`.
  const start =
    label?.first ??
    page.tokens.find(
      token =>
        /^[A-Z]{3,}\W?$/.test(token.text) &&
        /\b(?:xe|máy|tô) $/.test(page.text.slice(0, token.start)),
    );
  return start && shaped('brand')(flowFrom(start));
}
