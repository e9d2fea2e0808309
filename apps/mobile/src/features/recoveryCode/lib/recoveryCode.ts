import { z } from 'zod';

/** Reads a recovery code as people type or paste it: in any case, with any spaces and dashes. Null when it is not one. */
export function parseRecoveryCode(text: string): string | null {
  const digits = text.toLowerCase().replace(/[^0-9a-z]/g, '');
  const installId = digits.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12})$/, '$1-$2-$3-$4-$5');
  return z.guid().safeParse(installId).data ?? null;
}
