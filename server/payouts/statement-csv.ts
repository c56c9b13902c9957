import type { StatementLine } from '@inlay/core/api/earnings';
import type { Qualification } from '@inlay/core/rules/enums';
import { stringify } from 'csv-stringify/sync';
import { sumAmounts } from './zengin-file.ts';

const FORMER_USER_NAME = '退会したユーザー';

const ROLE_NAMES: Record<Qualification, string> = {
  hygienist: '歯科衛生士',
  dentist: '歯科医師',
  assistant: '歯科助手',
  technician: '歯科技工士',
};

const COLUMN_HEADERS = {
  date: '勤務日',
  clinicName: '医院名',
  workerName: '勤務者',
  role: '職種',
  actualStart: '開始',
  actualEnd: '終了',
  actualBreakMinutes: '休憩(分)',
  workedMinutes: '実働(分)',
  wage: '時給(円)',
  amount: '報酬(円)',
  id: '勤務ID',
} satisfies Partial<Record<keyof StatementLine, string>>;

/** Text that Excel converts to a number, date, time, boolean or error value, even in quotes. */
const CONVERTIBLE_TEXT_PATTERNS = [
  /^(?:[RHS]|令和|平成|昭和)?[\d\s\p{P}\p{S}年月日時分秒E]+(?:[AP]M?)?$/iu,
  /^(?=.*\d)[\d\s,/-]*(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\d\s,/-]*$/i,
  /^(?:true|false|#.*)$/i,
];

/** Adds the apostrophe that `escape_formulas` gives a formula to other names that Excel would alter. */
function protectName(name: string | null): string {
  if (name === null) return FORMER_USER_NAME;
  const normalizedName = name.normalize('NFKC');
  const isConvertible = CONVERTIBLE_TEXT_PATTERNS.some((pattern) => pattern.test(normalizedName));
  return isConvertible ? `'${name}` : name;
}

/** UTF-8 with a byte order mark, without which Japanese Excel would read Shift_JIS. */
export function formatStatementCsv(lines: StatementLine[]): string {
  const rows = lines.map((line) => ({
    ...line,
    clinicName: protectName(line.clinicName),
    workerName: protectName(line.workerName),
    role: ROLE_NAMES[line.role],
  }));
  return stringify([...rows, { date: '合計', amount: sumAmounts(lines) }], {
    columns: COLUMN_HEADERS,
    header: true,
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
  });
}
