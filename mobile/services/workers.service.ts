import {
  addFavouriteEndpoint,
  getStatsEndpoint,
  getWageSuggestionEndpoint,
  getWorkerEndpoint,
  listFavouritesEndpoint,
  removeFavouriteEndpoint,
} from '@inlay/core/api/workers';
import { callEndpoint } from '@/utils/apiClient';

export function fetchStats() {
  return callEndpoint(getStatsEndpoint, {});
}

export function fetchWageSuggestion() {
  return callEndpoint(getWageSuggestionEndpoint, {});
}

export function fetchWorker(workerId: string) {
  return callEndpoint(getWorkerEndpoint, { params: { id: workerId } });
}

export function fetchFavourites(cursor?: string) {
  return callEndpoint(listFavouritesEndpoint, { query: { cursor } });
}

export function setFavourite(workerId: string, isFavourite: boolean) {
  const endpoint = isFavourite ? addFavouriteEndpoint : removeFavouriteEndpoint;
  return callEndpoint(endpoint, { params: { id: workerId } });
}
