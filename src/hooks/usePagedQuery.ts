import {useCallback, useState} from 'react';
import type {Subject} from '../model/recordChange';
import type {Repository} from '../services/db/Repository';
import {useRepositoryQuery} from './useRepositoryQuery';

const PAGE_ROW_COUNT = 30;

interface PagedResult<Row> {
  rows: Row[];
  loadNextPage(): void;
}

/** Reads the first rows of the memoized `query`, and a page more on request. */
export function usePagedQuery<Row>(
  subject: Subject,
  query: (repository: Repository, limit: number) => Row[],
): PagedResult<Row> {
  const [paging, setPaging] = useState({query, limit: PAGE_ROW_COUNT});
  const limit = paging.query === query ? paging.limit : PAGE_ROW_COUNT;
  const rows = useRepositoryQuery(
    subject,
    useCallback(repository => query(repository, limit), [query, limit]),
  );
  const loadNextPage = (): void => {
    if (rows.length === limit) {
      setPaging({query, limit: limit + PAGE_ROW_COUNT});
    }
  };
  return {rows, loadNextPage};
}
