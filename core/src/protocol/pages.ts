import { MAX_HEADER_BYTES } from './limits.ts';

/** Leaves the other half of a header for the fields beside the list. */
const MAX_PAGE_BYTES = MAX_HEADER_BYTES / 2;

/** Splits a list so that each page fits in one frame header. An empty list yields one empty page. */
export function splitIntoPages<Value>(values: readonly Value[], getMaxBytes: (value: Value) => number): Value[][] {
  let page: Value[] = [];
  let pageBytes = 0;
  const pages = [page];
  for (const value of values) {
    const valueBytes = getMaxBytes(value);
    if (pageBytes + valueBytes > MAX_PAGE_BYTES) {
      page = [];
      pageBytes = 0;
      pages.push(page);
    }
    page.push(value);
    pageBytes += valueBytes;
  }
  return pages;
}
