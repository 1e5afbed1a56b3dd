import {useMemo} from 'react';
import {useServices} from '../contexts/ServicesContext';
import type {Subject} from '../model/recordChange';
import type {Repository} from '../services/db/Repository';
import {useAppSelector} from './useAppStore';

/** Runs the memoized `query`, and again after each write to `subject`. */
export function useRepositoryQuery<Result>(
  subject: Subject,
  query: (repository: Repository) => Result,
): Result {
  const {repository} = useServices();
  const revision = useAppSelector(state => state.revisions[subject]);
  return useMemo(
    () => ({revision, result: query(repository)}),
    [query, repository, revision],
  ).result;
}
