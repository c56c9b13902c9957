import {
  getBankAccountEndpoint,
  saveBankAccountEndpoint,
  searchBanksEndpoint,
  searchBranchesEndpoint,
  type BankAccountInput,
} from '@inlay/core/api/bank-accounts';
import { getEarningsEndpoint, getStatementEndpoint } from '@inlay/core/api/earnings';
import { callEndpoint } from '@/utils/apiClient';
import { hasErrorCode } from '@/utils/requestError';

/** Resolves with null if the worker has no bank account. */
export async function fetchBankAccount() {
  try {
    return await callEndpoint(getBankAccountEndpoint, {});
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

export function saveBankAccount(body: BankAccountInput) {
  return callEndpoint(saveBankAccountEndpoint, { body });
}

export function searchBanks(search: string, cursor?: string) {
  return callEndpoint(searchBanksEndpoint, { query: { search, cursor } });
}

export function searchBranches(bankCode: string, search: string, cursor?: string) {
  return callEndpoint(searchBranchesEndpoint, { params: { bankCode }, query: { search, cursor } });
}

export function fetchEarnings(month: string) {
  return callEndpoint(getEarningsEndpoint, { query: { month } });
}

export function fetchStatement(month: string, cursor?: string) {
  return callEndpoint(getStatementEndpoint, { query: { month, cursor } });
}
