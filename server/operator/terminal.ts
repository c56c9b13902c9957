import { formatPhone } from '@inlay/core/input/phone';
import { getJapanDate, getJapanTime } from '@inlay/core/rules/time';
import Table from 'cli-table3';

/** cli-table3's layout time grows quadratically, so a long list prints as several tables. */
const MAX_ROWS_PER_TABLE = 100;

/** Breaks a cell at spaces into lines that fit `name=UUID`, and unspaced text every 30 characters. */
const CELL_LINE_PATTERN = /\S.{0,44}(?= |$)|\S{1,30}/gu;

/** Keyed by column heading. */
export type TableRow = Record<string, string | number | null>;

/** Replaces whatever could move the cursor, recolour the terminal or reorder a line. */
export function sanitizeText(text: string): string {
  return text
    .replace(/[\t\n\r\u2028\u2029]+/g, ' ')
    .replace(/[\p{Cc}\p{Bidi_Control}]/gu, '\uFFFD');
}

export function formatYen(amount: number): string {
  return `${amount.toLocaleString('en-US')} yen`;
}

/** Formats an ISO instant in Japan time. */
export function formatInstant(isoInstant: string | null): string | null {
  if (isoInstant === null) return null;
  const instant = new Date(isoInstant);
  return `${getJapanDate(instant)} ${getJapanTime(instant)}`;
}

export function formatContact(name: string | null, phone: string | null): string {
  return [name ?? 'Former user', phone && formatPhone(phone)].filter(Boolean).join(' ');
}

function formatCell(value: TableRow[string]): Table.Cell {
  if (typeof value === 'number') return { content: value.toLocaleString('en-US'), hAlign: 'right' };
  return (
    sanitizeText(value ?? '')
      .match(CELL_LINE_PATTERN)
      ?.join('\n') ?? ''
  );
}

function formatTable(head: string[], rows: Table.Cell[][]): string {
  const table = new Table({ head, style: { head: [], border: [], compact: true } });
  table.push(...rows);
  return table.toString();
}

/** All output of the commands. Every string that passes through it is sanitized. */
export class Terminal {
  private readonly writeLine: (text: string) => void;

  constructor(writeLine: (text: string) => void) {
    this.writeLine = writeLine;
  }

  printLine(text: string): void {
    this.writeLine(sanitizeText(text));
  }

  /** Query `limit + 1` rows: the extra row is not printed, and shows that the list continues. */
  printTable(title: string, rows: TableRow[], limit = Infinity): void {
    const visibleRows = rows.slice(0, limit);
    const count = rows.length > limit ? `the first ${limit}; --limit shows more` : rows.length;
    this.printLine(`${title}: ${count || 'none'}`);
    for (let offset = 0; offset < visibleRows.length; offset += MAX_ROWS_PER_TABLE) {
      const cells = visibleRows
        .slice(offset, offset + MAX_ROWS_PER_TABLE)
        .map((row) => Object.values(row).map(formatCell));
      this.writeLine(formatTable(Object.keys(rows[0] ?? {}), cells));
    }
  }

  /** Prints one field a line, without those that are null. */
  printRecord(record: TableRow): void {
    const fields = Object.entries(record).filter(([, value]) => value !== null);
    const labelWidth = Math.max(...fields.map(([label]) => label.length));
    for (const [label, value] of fields) this.printLine(`${label.padEnd(labelWidth)}  ${value}`);
  }
}
