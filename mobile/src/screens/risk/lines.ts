import { z } from 'zod';

/** A field of several lines, read as the list that the contract asks for. */
export const Lines = z.string().transform(text => text.split('\n').filter(line => line.trim()));
