import { VEHICLE_BRANDS } from '../values/lexicon';
import { SHAPES } from '../values/shapes';
import { countDistinct, findingsOfAssets, partOf, type Part } from './assets';
import type { Finding } from './finding';
import { findLabels, listsOf, valuesOf } from './labels';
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
const KIND_WORDS = { car: /\bo ?to\b/, motorcycle: /\b(?:mo ?to|xe (?:gan )?may)\b/ };
const PRINTED_PLATE = /^\d\d ?-? ?[A-Z][A-Z\d]? ?[- ] ?(?:\d{3}\.\d\d|\d{4,5})\W*$/;

export function extractVehicleRegistration(page: PageText): Finding[] {
  return [...peopleAs('owner', findPeople(page)), ...extractVehicle(page)];
}

/** The vehicles that a registration or a contract describes. */
export function extractVehicle(page: PageText): Finding[] {
  const labelled = listsOf(page, PLATE, shaped('plate'));
  const plates = labelled.length > 0 ? labelled : unlabelledPlates(page);
  const plate = partOf('plate', 'plate', plates);
  const chassis = partOf('chassis', 'chassis', listsOf(page, CHASSIS, shaped('chassis')));
  const engine = partOf('engine', 'engine', listsOf(page, ENGINE, shaped('engine')));
  const numbers = [plate, chassis, engine];
  if (numbers.every(({ places }) => places.length === 0)) return [];

  const brands = valuesOf(page, BRAND, shaped('brand'));
  const unlabelled = brands.length === 0 && unlabelledBrand(page);
  const brand = partOf('brand', 'brand', unlabelled ? [unlabelled] : brands, true);
  // A new vehicle has no plate yet.
  const anchor = countDistinct(chassis) > countDistinct(plate) ? chassis : plate;
  return findingsOfAssets('vehicle', [...numbers, brand, kindsOf(page, plates)], anchor);
}

/** The plate tells the kind. A page that speaks of only one kind must agree. */
function kindsOf({ folded }: PageText, plates: Token[][]): Part {
  const named = Object.entries(KIND_WORDS).filter(([, words]) => words.test(folded));
  const said = named.length === 1 ? named[0]?.[0] : undefined;
  const places = plates.map(tokens => {
    const contested = said !== undefined && said !== SHAPES.plateKind.parse(textOf(tokens));
    return { shape: 'plateKind' as const, tokens, contested };
  });
  return { name: 'kind', places };
}

function unlabelledPlates(page: PageText): Token[][] {
  return page.tokens
    .map(token => shaped('plate')(flowFrom(token)))
    .filter(tokens => tokens !== null)
    .filter(tokens => PRINTED_PLATE.test(textOf(tokens)));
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
