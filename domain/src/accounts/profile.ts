import { z } from 'zod/v3';

import { createMatchKeys } from '../matchGrid';
import { type Inspector, inspectorSchema, latitudeSchema, longitudeSchema } from '../model';
import type { ParseResult } from '../parseResult';
import { createSearchTokens } from '../search';
import { parseFullName } from './fullName';
import { parseIban } from './iban';
import { formatPhoneNumber, parsePhoneNumber } from './phoneNumber';

/** Increase it when the privacy notice or a consent text changes in substance. */
export const CONSENT_VERSION = 1;

/** The issue names the reason and never quotes the text, which is personal data. */
function createTextSchema(parseText: (text: string) => ParseResult<string, string>) {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: result.reason });
    return z.NEVER;
  });
}

function removeDuplicates<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

export const ibanSchema = createTextSchema(parseIban);

/** The fields that an inspector enters in Registration and edits in Profile, without the IBAN. */
export const profileSchema = z.object({
  fullName: createTextSchema(parseFullName),
  phone: createTextSchema(parsePhoneNumber),
  city: inspectorSchema.shape.city,
  types: inspectorSchema.shape.types.transform(removeDuplicates),
  expertise: inspectorSchema.shape.expertise.transform(removeDuplicates),
  home: z.object({ lat: latitudeSchema, lng: longitudeSchema }),
  radiusKm: inspectorSchema.shape.radiusKm,
});
export type Profile = z.infer<typeof profileSchema>;

type UnindexedInspector = Omit<Inspector, 'matchKeys' | 'searchTokens'>;

/** Returns the texts by which an administrator can find `inspector`. */
export function getInspectorSearchTexts(inspector: UnindexedInspector): string[] {
  const { fullName, city, email } = inspector;
  const phone = formatPhoneNumber(inspector.phone);
  return [fullName, city, email, phone, phone.replaceAll(' ', '')];
}

/** Derives `matchKeys` and `searchTokens`. Apply it to every inspector document before a write. */
export function indexInspector(inspector: UnindexedInspector): Inspector {
  return {
    ...inspector,
    matchKeys: inspector.deletionStartedAt === null ? createMatchKeys(inspector) : [],
    searchTokens: createSearchTokens(...getInspectorSearchTexts(inspector)),
  };
}
