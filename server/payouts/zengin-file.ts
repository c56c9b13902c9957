import type { AccountType } from '@inlay/core/rules/bank-accounts';
import iconv from 'iconv-lite';
import type { BankDetails } from './bank-details.ts';

// The Zengin bulk transfer format (type 21). docs/operations.md has the layout.

const RECORD_LENGTH = 120;
const RECORD_PATTERN = /^[0-9A-Z ().ｱ-ﾟ-]{120}$/;
const ACCOUNT_TYPE_DIGITS: Record<AccountType, string> = { ordinary: '1', current: '2' };

/** The operator's own account, from which the transfers are sent. */
export interface Remitter extends BankDetails {
  /** The 10-digit 委託者コード that the bank assigns. */
  code: string;
}

export interface Transfer {
  details: BankDetails;
  amount: number;
}

function padNumber(value: number, width: number): string {
  return String(value).padStart(width, '0');
}

/** Banks route by code, so a name longer than its 15-byte field is truncated. */
function formatBranch({ bank, branch }: BankDetails): string {
  return [bank, branch].map(({ code, kana }) => code + kana.slice(0, 15).padEnd(15)).join('');
}

function formatAccount({ accountType, accountNumber }: BankDetails): string {
  return ACCOUNT_TYPE_DIGITS[accountType] + accountNumber;
}

function joinRecord(fields: string[], fillerLength: number): string {
  const record = fields.join('') + ' '.repeat(fillerLength);
  // The encoder would silently replace a character that Shift_JIS lacks with `?`.
  if (!RECORD_PATTERN.test(record)) {
    throw new RangeError(
      `Zengin record of type ${record[0]} is not ${RECORD_LENGTH} permitted characters`,
    );
  }
  return record;
}

export function formatHeaderRecord(remitter: Remitter, transferDate: string): string {
  const monthAndDay = transferDate.slice(5).replace('-', '');
  const sender = [remitter.code, remitter.holderKana.padEnd(40)];
  return joinRecord(
    ['1', '21', '0', ...sender, monthAndDay, formatBranch(remitter), formatAccount(remitter)],
    17,
  );
}

function formatTransferRecord({ details, amount }: Transfer): string {
  const clearingHouseCode = '0000';
  const newPayeeCode = '0';
  const customerCodes = padNumber(0, 20);
  const telegraphicTransferCode = '7';
  return joinRecord(
    [
      '2',
      formatBranch(details),
      clearingHouseCode,
      formatAccount(details),
      details.holderKana.padEnd(30),
      padNumber(amount, 10),
      newPayeeCode,
      customerCodes,
      telegraphicTransferCode,
    ],
    8,
  );
}

export function sumAmounts(rows: { amount: number }[]): number {
  return rows.reduce((total, row) => total + row.amount, 0);
}

export function encodeZenginFile(headerRecord: string, transfers: Transfer[]): Buffer {
  const records = [
    headerRecord,
    ...transfers.map(formatTransferRecord),
    joinRecord(['8', padNumber(transfers.length, 6), padNumber(sumAmounts(transfers), 12)], 101),
    joinRecord(['9'], 119),
  ];
  return Buffer.from(iconv.encode(records.map((record) => `${record}\r\n`).join(''), 'Shift_JIS'));
}
