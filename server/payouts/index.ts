import {
  getBankAccountEndpoint,
  saveBankAccountEndpoint,
  searchBanksEndpoint,
  searchBranchesEndpoint,
} from '@inlay/core/api/bank-accounts';
import { getEarningsEndpoint, getStatementEndpoint } from '@inlay/core/api/earnings';
import { getJapanDate, getMonthOfDate } from '@inlay/core/rules/time';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { getBankAccount, saveBankAccount } from './bank-accounts.ts';
import { searchBanks, searchBranches } from './bank-directory.ts';
import { getEarnings } from './earnings.ts';
import { eraseSettledBankDetails } from './erasure.ts';
import { getStatement } from './statements.ts';

export const payoutsFeature: Feature = {
  routes: [
    defineRoute(searchBanksEndpoint, ({ query }) => searchBanks(query)),
    defineRoute(searchBranchesEndpoint, ({ params, query }) =>
      searchBranches(params.bankCode, query),
    ),
    defineRoute(getBankAccountEndpoint, ({ context, session }) =>
      getBankAccount(context, session.userId),
    ),
    defineRoute(saveBankAccountEndpoint, ({ context, session, body }) =>
      saveBankAccount(context, session.userId, body),
    ),
    defineRoute(getEarningsEndpoint, ({ context, session, query }) => {
      const month = query.month ?? getMonthOfDate(getJapanDate(context.clock.now()));
      return getEarnings(context.db, session.userId, month);
    }),
    defineRoute(getStatementEndpoint, ({ context, session, query }) =>
      getStatement(context.db, session, query),
    ),
  ],
  sweeps: [eraseSettledBankDetails],
};
