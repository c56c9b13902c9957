import type { OfferState } from '@inlay/core/rules/enums';
import type { OfferAction } from '@inlay/core/rules/offers';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { queryRoots, type QueryRoot } from '@/constants/queryKeys';
import { applyOfferAction, fetchOffers, sendOffer } from '@/services/offers.service';
import { showToast } from '@/store/toast';
import { pagingOptions } from '@/utils/paging';

const invalidates: QueryRoot[] = ['offers', 'shifts', 'workers'];

export function useOffers(state?: OfferState) {
  return useInfiniteQuery({
    queryKey: [queryRoots.offers, { state }],
    queryFn: ({ pageParam }) => fetchOffers({ state, cursor: pageParam }),
    ...pagingOptions,
  });
}

/** The first page of the offers that wait for an answer. */
export function useOpenOffers() {
  return useOffers('sent').data?.pages[0]?.items ?? [];
}

export function useOpenOfferCount(): number {
  return useOpenOffers().length;
}

export function useSendOffer() {
  return useMutation({ mutationFn: sendOffer, meta: { invalidates, isErrorHandled: true } });
}

export function useOfferAction(offerId: string, action: OfferAction) {
  return useMutation({
    mutationFn: () => applyOfferAction(offerId, action),
    meta: { invalidates },
    onSuccess: () => showToast({ message: t(`offers.actions.${action}.done`) }),
  });
}
