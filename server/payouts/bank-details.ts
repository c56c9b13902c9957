import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { DirectoryEntry } from '@inlay/core/api/bank-accounts';
import type { AccountType } from '@inlay/core/rules/bank-accounts';
import { SettingsError, type Settings } from '../settings.ts';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface BankDetails {
  bank: DirectoryEntry;
  branch: DirectoryEntry;
  accountType: AccountType;
  accountNumber: string;
  holderKana: string;
}

/** `workerId` is authenticated, so a value copied to another worker's row does not decrypt. */
export function encryptBankDetails(
  settings: Settings,
  workerId: string,
  details: BankDetails,
): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, Buffer.from(settings.BANK_DATA_KEY, 'hex'), nonce);
  cipher.setAAD(Buffer.from(workerId));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(details)), cipher.final()]);
  return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]);
}

export function decryptBankDetails(
  settings: Settings,
  workerId: string,
  encrypted: Buffer,
): BankDetails {
  try {
    const key = Buffer.from(settings.BANK_DATA_KEY, 'hex');
    const decipher = createDecipheriv(ALGORITHM, key, encrypted.subarray(0, NONCE_BYTES));
    decipher.setAAD(Buffer.from(workerId)).setAuthTag(encrypted.subarray(-TAG_BYTES));
    const plaintext = decipher.update(encrypted.subarray(NONCE_BYTES, -TAG_BYTES));
    return JSON.parse(Buffer.concat([plaintext, decipher.final()]).toString()) as BankDetails;
  } catch (cause) {
    throw new SettingsError(
      `BANK_DATA_KEY does not decrypt the bank account of worker ${workerId}`,
      { cause },
    );
  }
}
