import type { DirectoryEntry, DirectoryQuery } from '@inlay/core/api/bank-accounts';
import type { Page } from '@inlay/core/api/endpoint';
import { toZenginText } from '@inlay/core/input/zengin-text';
import { JAPAN_POST_BANK_CODE } from '@inlay/core/rules/bank-accounts';
import { z } from 'zod';
import { createNotFoundError } from '../http/api-error.ts';
import { buildPage, decodeCursor } from '../http/pagination.ts';
import { loadBanks, type ZenginEntry } from './zengin-data.ts';

/** Institutions with a lower code are banks, whose names the data gives without 銀行. */
const FIRST_COOPERATIVE_CODE = '1000';
const FUNDS_TRANSFER_PROVIDER_PATTERN = /ペイメンツ/;

/** Rewrites the words that people type to the short forms in the data. */
const SEARCH_REPLACEMENTS: [RegExp, string][] = [
  [/信用金庫/, '信金'],
  [/信用組合/, '信組'],
  [/労働金庫/, '労金'],
  [/農業協同組合/, '農協'],
  [/ｼﾝﾖｳｷﾝｺ/, 'ｼﾝｷﾝ'],
  [/ｼﾝﾖｳｸﾐｱｲ/, 'ｼﾝｸﾐ'],
  [/ﾛｳﾄﾞｳｷﾝｺ/, 'ﾛｳｷﾝ'],
  [/(?<=\p{Script=Han})ﾛｳｷﾝ/u, '労金'],
  [/^JA(?=[^A-Z])/, ''],
  [/(?<=.)(銀行|ｷﾞﾝｺｳ|BANK|支店|ｼﾃﾝ|支所|出張所|BRANCH)$/, ''],
];

interface SearchableEntry extends DirectoryEntry {
  searchKeys: string[];
}

/** Folds usual spellings (`tokyo`, `sapporo`) and the data's (`toukiyou`, `satsuporo`) together. */
function foldRomaji(text: string): string {
  return text
    .replace(/(SH|CH|J)IY/g, '$1')
    .replace(/IY/g, 'Y')
    .replace(/TSU(?=[KSTPC])|([KSTP])(?=\1)|T(?=CH)/g, '')
    .replace(/O[OU]/g, 'O')
    .replace(/UU/g, 'U')
    .replace(/M(?=[BMP])/g, 'N');
}

function toSearchKey(text: string): string {
  return SEARCH_REPLACEMENTS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    foldRomaji(toZenginText(text).replace(/[ .-]/g, '')),
  );
}

function toBranchEntry({ code, name, kana }: ZenginEntry): DirectoryEntry {
  return { code, name: name.normalize('NFKC'), kana: toZenginText(kana) };
}

function toBankEntry(bank: ZenginEntry): DirectoryEntry {
  const isBank =
    bank.code === JAPAN_POST_BANK_CODE ||
    (bank.code < FIRST_COOPERATIVE_CODE && !FUNDS_TRANSFER_PROVIDER_PATTERN.test(bank.name));
  return toBranchEntry({ ...bank, name: isBank ? `${bank.name}銀行` : bank.name });
}

function listSearchKeys({ code, name, kana, roma }: ZenginEntry): string[] {
  const aliases = code === JAPAN_POST_BANK_CODE ? ['Japan Post', '郵便局', '郵貯'] : [];
  return [code, name, kana, roma, ...aliases].map(toSearchKey);
}

/** Returns the bank and its branch. Either is undefined if its code is not in the directory. */
export async function findBranch(bankCode: string, branchCode: string) {
  const bank = (await loadBanks())[bankCode];
  const branch = bank?.branches[branchCode];
  return { bank: bank && toBankEntry(bank), branch: branch && toBranchEntry(branch) };
}

/** Exact matches come first, then prefixes, then substrings. Ties keep the order of `entries`. */
function searchEntries(entries: SearchableEntry[], query: DirectoryQuery): Page<DirectoryEntry> {
  const searchKey = toSearchKey(query.search);
  const matchers = [
    (key: string) => key === searchKey,
    (key: string) => key.startsWith(searchKey),
    (key: string) => key.includes(searchKey),
  ];
  const matches = [
    ...new Set(
      matchers.flatMap((isMatch) => entries.filter((entry) => entry.searchKeys.some(isMatch))),
    ),
  ];
  const offset = query.cursor === undefined ? 0 : decodeCursor(z.int().min(0), query.cursor);
  return buildPage(matches.slice(offset), query.limit, () => offset + query.limit);
}

/** Code order lists the largest banks first, except for Japan Post, which has the last code. */
function compareEntries(first: DirectoryEntry, second: DirectoryEntry): number {
  const getRank = ({ code }: DirectoryEntry) => (code === JAPAN_POST_BANK_CODE ? 0 : Number(code));
  return getRank(first) - getRank(second);
}

let searchableBanks: SearchableEntry[] | undefined;
const searchableBranches: Record<string, SearchableEntry[]> = {};

export async function searchBanks(query: DirectoryQuery): Promise<Page<DirectoryEntry>> {
  searchableBanks ??= Object.values(await loadBanks())
    .map((bank) => ({ ...toBankEntry(bank), searchKeys: listSearchKeys(bank) }))
    .sort(compareEntries);
  return searchEntries(searchableBanks, query);
}

export async function searchBranches(
  bankCode: string,
  query: DirectoryQuery,
): Promise<Page<DirectoryEntry>> {
  const bank = (await loadBanks())[bankCode];
  if (!bank) throw createNotFoundError('Bank', bankCode);
  searchableBranches[bankCode] ??= Object.values(bank.branches)
    .map((branch) => ({ ...toBranchEntry(branch), searchKeys: listSearchKeys(branch) }))
    .sort(compareEntries);
  return searchEntries(searchableBranches[bankCode], query);
}
