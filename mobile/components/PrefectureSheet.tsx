import { PREFECTURE_CODES } from '@inlay/core/rules/prefectures';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { formatPrefecture } from '@/utils/format';

const REGIONS = [
  { name: 'tohoku', firstCode: 1, lastCode: 7 },
  { name: 'kanto', firstCode: 8, lastCode: 14 },
  { name: 'chubu', firstCode: 15, lastCode: 23 },
  { name: 'kinki', firstCode: 24, lastCode: 30 },
  { name: 'chugoku', firstCode: 31, lastCode: 39 },
  { name: 'kyushu', firstCode: 40, lastCode: 47 },
] as const;

interface PrefectureSheetProps {
  title: string;
  value: number | null;
  /** Offers a choice that clears the value. */
  emptyLabel?: string;
  onChange(value: number | null): void;
  onClose(): void;
}

export function PrefectureSheet({
  title,
  value,
  emptyLabel,
  onChange,
  onClose,
}: PrefectureSheetProps) {
  const { t } = useTranslation();

  function selectPrefecture(code: number | null) {
    onChange(code);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {emptyLabel !== undefined && (
        <Row>
          <Chip
            role="radio"
            label={emptyLabel}
            isSelected={value === null}
            onPress={() => selectPrefecture(null)}
          />
        </Row>
      )}
      {REGIONS.map(({ name, firstCode, lastCode }) => (
        <ChoiceField
          key={name}
          label={t(`common.regions.${name}`)}
          value={value}
          onChange={selectPrefecture}
          options={PREFECTURE_CODES.slice(firstCode - 1, lastCode).map((code) => ({
            value: code,
            label: formatPrefecture(code),
          }))}
        />
      ))}
    </Sheet>
  );
}
