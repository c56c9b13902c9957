import assert from 'node:assert/strict';

// Reads a Zengin bulk transfer file by byte offset. It imports nothing from the writer.

const RECORD_BYTES = 120;
const FIRST_KANA_BYTE = 0xb1;
const LAST_KANA_BYTE = 0xdf;

function decodeByte(byte) {
  if (byte >= FIRST_KANA_BYTE && byte <= LAST_KANA_BYTE) {
    return String.fromCharCode('ｱ'.charCodeAt(0) + byte - FIRST_KANA_BYTE);
  }
  const character = String.fromCharCode(byte);
  assert.match(character, /[0-9A-Z ().-]/, `Byte 0x${byte.toString(16)} is not permitted`);
  return character;
}

function splitRecords(bytes) {
  const records = [];
  for (let offset = 0; offset < bytes.length; offset += RECORD_BYTES + 2) {
    const recordEnd = offset + RECORD_BYTES;
    assert.deepEqual([...bytes.subarray(recordEnd, recordEnd + 2)], [0x0d, 0x0a]);
    records.push([...bytes.subarray(offset, recordEnd)].map(decodeByte).join(''));
  }
  return records;
}

function readDigits(record, offset, length) {
  const digits = record.slice(offset, offset + length);
  assert.match(digits, /^\d+$/);
  return digits;
}

function readText(record, offset, length) {
  return record.slice(offset, offset + length).trimEnd();
}

function parseHeader(record) {
  assert.match(record, /^1210.{99} {17}$/);
  return {
    remitterCode: readDigits(record, 4, 10),
    remitterName: readText(record, 14, 40),
    date: readDigits(record, 54, 4),
    bankCode: readDigits(record, 58, 4),
    bankName: readText(record, 62, 15),
    branchCode: readDigits(record, 77, 3),
    branchName: readText(record, 80, 15),
    accountType: readDigits(record, 95, 1),
    accountNumber: readDigits(record, 96, 7),
  };
}

function parseTransfer(record) {
  assert.match(record, /^2.{37}0000.{48}0\d{20}7 {8}$/);
  return {
    bankCode: readDigits(record, 1, 4),
    bankName: readText(record, 5, 15),
    branchCode: readDigits(record, 20, 3),
    branchName: readText(record, 23, 15),
    accountType: readDigits(record, 42, 1),
    accountNumber: readDigits(record, 43, 7),
    payee: readText(record, 50, 30),
    amount: Number(readDigits(record, 80, 10)),
  };
}

/** Throws unless every record is well formed and the trailer agrees with the transfers. */
export function parseZenginFile(bytes) {
  const records = splitRecords(bytes);
  const [trailer, endRecord] = records.slice(-2);
  assert.match(trailer, /^8\d{18} {101}$/);
  assert.match(endRecord, /^9 {119}$/);
  const transfers = records.slice(1, -2).map(parseTransfer);
  const totalAmount = transfers.reduce((total, transfer) => total + transfer.amount, 0);
  assert.equal(Number(readDigits(trailer, 1, 6)), transfers.length);
  assert.equal(Number(readDigits(trailer, 7, 12)), totalAmount);
  return { header: parseHeader(records[0]), transfers, totalAmount };
}
