import { STOCK_KEEPERS, type StockLocation } from '@shelfround/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { useProfile } from '@/context/session';
import { listLocations, type LocationSummary } from '@/services/entities/locations';
import { useLocalQuery } from '../core/useLocalQuery';

const useChosenId = create<{ id?: string }>(() => ({}));

export type LocationChoice = {
  query: UseQueryResult;
  choices: LocationSummary[];
  location: LocationSummary | undefined;
  choose(id: string): void;
};

/** The location being worked on, which stays chosen from one screen to the next. Others than clerks have only their van. */
export function useChosenLocation(kind?: StockLocation['kind']): LocationChoice {
  const { user } = useProfile();
  const query = useLocalQuery(listLocations, { kind });
  const chosenId = useChosenId(({ id }) => id);
  const choices = (query.data ?? []).filter(
    ({ userId }) => STOCK_KEEPERS.includes(user.role) || userId === user.id,
  );
  return {
    query,
    choices,
    location: choices.find(({ id }) => id === chosenId) ?? choices[0],
    choose: (id) => useChosenId.setState({ id }),
  };
}
