/** `HN01/2027/000001`. Each office counts from 1 in each calendar year, in Vietnam time. */
export function registryNumber(unitCode: string, year: number, sequence: number): string {
  return `${unitCode}/${year}/${String(sequence).padStart(6, '0')}`;
}
