import { MAX_BANK_SEARCH_LENGTH, type DirectoryEntry } from '@inlay/core/api/bank-accounts';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { StatusTag } from '@/components/StatusTag';
import { colors, radii, spacing } from '@/constants/theme';
import { useDebouncedText } from '@/hooks/useDebouncedText';
import { useBankDirectory } from '@/hooks/usePayouts';

const SEARCH_DELAY_MS = 250;

interface DirectoryListProps {
  /** Lists this bank's branches. Without it, the list holds banks. */
  bank?: DirectoryEntry;
  onSelect(entry: DirectoryEntry): void;
}

export function DirectoryList({ bank, onSelect }: DirectoryListProps) {
  const { t } = useTranslation();
  const { text, debouncedText, changeText } = useDebouncedText(SEARCH_DELAY_MS);
  const search = Array.from(debouncedText.trim()).slice(0, MAX_BANK_SEARCH_LENGTH).join('');
  const query = useBankDirectory(bank?.code, search);
  const entryKind = bank ? 'branch' : 'bank';

  function selectEntry(entry: DirectoryEntry) {
    Keyboard.dismiss();
    onSelect(entry);
  }

  return (
    <>
      <View style={styles.searchBar}>
        <TextField
          label={t(`payouts.directory.${entryKind}Search`)}
          placeholder={t(`payouts.directory.${entryKind}Example`)}
          hint={bank?.name}
          value={text}
          onChange={changeText}
          autoCapitalize="none"
          returnKeyType="search"
          accessory={<Icon name="search" color="secondary" />}
        />
      </View>
      <PagedList
        key={search}
        query={query}
        getKey={(entry) => entry.code}
        emptyState={
          <EmptyState
            icon="search"
            title={t('payouts.directory.empty')}
            hint={t('payouts.directory.emptyHint')}
          />
        }
        renderItem={(entry) => (
          <Card style={styles.entry} onPress={() => selectEntry(entry)}>
            <Column fill gap="none">
              <AppText bold>{entry.name}</AppText>
              <AppText variant="caption" color="secondary">
                {entry.kana}
              </AppText>
            </Column>
            <StatusTag tone="neutral" label={entry.code} />
            <Icon name="chevron-right" color="hint" />
          </Card>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    padding: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
});
