import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';

import { useRuntime } from './runtime-context';
import { QueriesActiveContext, readUnlessAborted } from './use-live-query';

import type { Database } from '@/storage/database';
import type { Cursor, Page } from '@/storage/paging';

/** A commit reloads the pages within this many rows of the scroll position. */
const RELOAD_DISTANCE_ROWS = 75;
/** The scroll position is rounded to this, so that scrolling causes few renders. */
const POSITION_STEP_ROWS = 25;

interface LivePage<Row> extends Page<Row> {
  /** Set on a page that a reload skipped. It is reloaded before it scrolls into view. */
  isOutdated?: boolean;
}

type LoadedPages<Row> = InfiniteData<LivePage<Row>>;

export interface LiveList<Row> {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  error: Error | null;
  loadNextPage(): void;
  reportPosition(firstVisibleIndex: number): void;
  refetch(): void;
}

function listNearbyPages<Row>(pages: LivePage<Row>[], rowIndex: number): LivePage<Row>[] {
  let endIndex = 0;
  return pages.filter(({ rows }) => {
    const startIndex = endIndex;
    endIndex += rows.length;
    return (
      startIndex <= rowIndex + RELOAD_DISTANCE_ROWS && endIndex >= rowIndex - RELOAD_DISTANCE_ROWS
    );
  });
}

/** Returns the loaded page that starts at `cursor`, unless it is near `rowIndex`. */
function findDistantPage<Row>(
  { pages, pageParams }: LoadedPages<Row>,
  cursor: Cursor,
  rowIndex: number,
): LivePage<Row> | undefined {
  const page = pages.find((_, index) => hashKey([pageParams[index]]) === hashKey([cursor]));
  return page && listNearbyPages(pages, rowIndex).includes(page) ? undefined : page;
}

/** The keyset-paged form of `useLiveQuery`. A preloaded screen gets its first page before focus. */
export function useLiveList<Row>(
  queryKey: QueryKey,
  queryPage: (db: Database, cursor: Cursor) => Promise<Page<Row>>,
): LiveList<Row> {
  const { store } = useRuntime();
  const isActive = use(QueriesActiveContext);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [rowIndex, setRowIndex] = useState(0);
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    async queryFn({ client, pageParam, signal }): Promise<LivePage<Row>> {
      const loadedPages = client.getQueryData<LoadedPages<Row>>(queryKey);
      const distantPage = loadedPages && findDistantPage(loadedPages, pageParam, rowIndex);
      if (distantPage) return { ...distantPage, isOutdated: true };
      return readUnlessAborted(store, signal, (db) => queryPage(db, pageParam));
    },
    initialPageParam: null as Cursor,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    subscribed: isActive || !hasLoaded,
  });
  if (!hasLoaded && data !== undefined) setHasLoaded(true);

  const outdatedPage = listNearbyPages(data?.pages ?? [], rowIndex).find((page) => page.isOutdated);
  useEffect(() => {
    if (isActive && outdatedPage) void refetch();
  }, [isActive, outdatedPage, refetch]);

  return {
    rows: data?.pages.flatMap((page) => page.rows),
    error,
    loadNextPage() {
      if (isActive && hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    reportPosition: (index) => setRowIndex(index - (index % POSITION_STEP_ROWS)),
    refetch: () => void refetch(),
  };
}
