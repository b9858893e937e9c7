import type { InboxEntry, InboxService } from '@crosslane/core';
import { groupLivePhotoPairs } from '@crosslane/core/motion-photo';
import { useCallback, useMemo, useState } from 'react';
import { useInboxQuery } from '../../hooks/use-inbox-query.ts';
import { createFileRow, type ListingRow } from './listing-rows.ts';

const MAX_RESULT_COUNT = 500;

interface InboxSearch {
  /** Null while the query is blank. */
  rows: ListingRow[] | null;
  isTruncated: boolean;
  hasFailed: boolean;
  reload: () => void;
}

/** Keeps the previous result until that of a changed `query` has loaded. */
export function useInboxSearch(query: string): InboxSearch {
  const words = query.trim();
  const search = useCallback(
    async (inbox: InboxService) => (words === '' ? null : inbox.searchEntries(words, MAX_RESULT_COUNT)),
    [words],
  );
  const { data, hasFailed, reload } = useInboxQuery(search);
  const [entries, setEntries] = useState<InboxEntry[] | null>(null);
  if (data !== undefined && data !== entries) setEntries(data);
  const rows = useMemo(() => entries && groupLivePhotoPairs(entries).map(createFileRow), [entries]);
  return { rows: hasFailed ? [] : rows, isTruncated: entries?.length === MAX_RESULT_COUNT, hasFailed, reload };
}
