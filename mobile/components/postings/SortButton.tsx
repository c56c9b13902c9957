import { POSTING_SORTS, type PostingSort } from '@inlay/core/api/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useWorkerProfile } from '@/hooks/useMe';

interface SortButtonProps {
  value: PostingSort;
  onChange(sort: PostingSort): void;
}

export function SortButton({ value, onChange }: SortButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Without a location there are no distances, and the server sorts by start instead.
  const hasLocation = useWorkerProfile().lat !== null;
  const sorts = POSTING_SORTS.filter((sort) => hasLocation || sort !== 'distance');
  const selectedSort = sorts.includes(value) ? value : 'start';
  const valueText = t(`calendar.sorts.${selectedSort}`);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectSort(sort: PostingSort) {
    onChange(sort);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('calendar.sortBy')}: ${valueText}`}
        onPress={openSheet}
        style={styles.button}
      >
        <AppText variant="label" bold color="brand">
          {valueText}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('calendar.sortBy')} onClose={() => setIsSheetOpen(false)}>
          <Row wrap role="radiogroup" aria-label={t('calendar.sortBy')}>
            {sorts.map((sort) => (
              <Chip
                key={sort}
                role="radio"
                label={t(`calendar.sorts.${sort}`)}
                isSelected={sort === selectedSort}
                onPress={() => selectSort(sort)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
