import type { OfficeType } from '@notary/core/model';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const offices = pgTable('offices', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  unitCode: text().notNull().unique('offices_unit_code_unique'),
  type: text().$type<OfficeType>().notNull(),
  provinceCode: text().notNull(),
  address: text().notNull(),
});
