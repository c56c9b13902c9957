import type { DirectoryEntry } from '@inlay/core/api/bank-accounts';
import { StatementScreen } from '@/app/clinic/statement';
import type { FeatureRoutes } from '@/app/navigation/types';
import { BankAccountScreen } from '@/app/worker/bank-account';
import { ChooseBankScreen } from '@/app/worker/choose-bank';
import { ChooseBranchScreen } from '@/app/worker/choose-branch';
import { EarningsScreen } from '@/app/worker/earnings';
import { EnterBankAccountScreen } from '@/app/worker/enter-bank-account';
import { EnterPassbookScreen } from '@/app/worker/enter-passbook';

export type PayoutParams = {
  BankAccount: undefined;
  ChooseBank: undefined;
  ChooseBranch: { bank: DirectoryEntry };
  EnterBankAccount: { bank: DirectoryEntry; branch: DirectoryEntry };
  EnterPassbook: { bank: DirectoryEntry };
  Earnings: undefined;
  Statement: undefined;
};

export const payoutRoutes: FeatureRoutes = {
  tabs: [],
  screens: [
    { name: 'BankAccount', component: BankAccountScreen, audiences: ['worker'] },
    { name: 'ChooseBank', component: ChooseBankScreen, audiences: ['worker'] },
    { name: 'ChooseBranch', component: ChooseBranchScreen, audiences: ['worker'] },
    { name: 'EnterBankAccount', component: EnterBankAccountScreen, audiences: ['worker'] },
    { name: 'EnterPassbook', component: EnterPassbookScreen, audiences: ['worker'] },
    { name: 'Earnings', component: EarningsScreen, audiences: ['worker'] },
    { name: 'Statement', component: StatementScreen, audiences: ['clinic'] },
  ],
};
