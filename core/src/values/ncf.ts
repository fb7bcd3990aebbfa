/** Series B has a two-digit type and eight of sequence; the electronic series E has ten. */
const NCF_PATTERN = /^(B\d{10}|E\d{12})$/;

export function normalizeNcf(text: string): string {
  return text.replace(/[\s.\-\u2010-\u2015]/g, '').toUpperCase();
}

export function isWellFormedNcf(ncf: string): boolean {
  return NCF_PATTERN.test(ncf);
}

/** Returns the series and type, such as "B01" or "E32", or null when `ncf` is malformed. */
export function getNcfType(ncf: string | null): string | null {
  return ncf !== null && isWellFormedNcf(ncf) ? ncf.slice(0, 3) : null;
}

export function isElectronicNcf(ncf: string | null): boolean {
  return getNcfType(ncf)?.startsWith('E') ?? false;
}
