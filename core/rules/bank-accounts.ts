import { getHolidayName } from './holidays.ts';
import { addDaysToDate, getWeekday } from './time.ts';

export const ACCOUNT_TYPES = ['ordinary', 'current'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export const JAPAN_POST_BANK_CODE = '9900';
export const ACCOUNT_NUMBER_LENGTH = 7;
export const MAX_HOLDER_NAME_LENGTH = 30;

const VISIBLE_DIGIT_COUNT = 3;
const WEEKEND_DAYS = [0, 6];
const NEW_YEAR_CLOSURE = ['12-31', '01-01', '01-02', '01-03'];

/** Pads 1 to 7 digits with zeros, as banks do. Returns null for anything else and for all zeros. */
export function toAccountNumber(digits: string): string | null {
  return /^\d{1,7}$/.test(digits) && Number(digits) > 0
    ? digits.padStart(ACCOUNT_NUMBER_LENGTH, '0')
    : null;
}

export function maskAccountNumber(accountNumber: string): string {
  return accountNumber.slice(-VISIBLE_DIGIT_COUNT).padStart(ACCOUNT_NUMBER_LENGTH, '*');
}

/** Japan Post's 記号. Some passbooks print a sixth digit after it, which transfers do not use. */
export function isPassbookSymbol(digits: string): boolean {
  return /^[01]\d{4,5}$/.test(digits);
}

export interface BranchAccount {
  branchCode: string;
  accountType: AccountType;
  accountNumber: string;
}

/** Converts Japan Post's 記号 (`symbol`) and 番号 (`number`) by the bank's published formula. */
export function convertPassbookAccount(symbol: string, number: string): BranchAccount | null {
  const isGiroAccount = symbol.startsWith('0');
  if (!isPassbookSymbol(symbol) || !(isGiroAccount || number.endsWith('1'))) return null;
  const accountNumber = toAccountNumber(isGiroAccount ? number : number.slice(0, -1));
  if (!accountNumber) return null;
  return {
    branchCode: symbol.slice(1, 3) + (isGiroAccount ? '9' : '8'),
    accountType: isGiroAccount ? 'current' : 'ordinary',
    accountNumber,
  };
}

export function isBankBusinessDay(date: string): boolean {
  return (
    !WEEKEND_DAYS.includes(getWeekday(date)) &&
    !NEW_YEAR_CLOSURE.includes(date.slice(5)) &&
    getHolidayName(date, 'en') === null
  );
}

/** Returns the first bank business day on or after `date`. */
export function findBankBusinessDay(date: string): string {
  return isBankBusinessDay(date) ? date : findBankBusinessDay(addDaysToDate(date, 1));
}
