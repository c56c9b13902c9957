import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '@/components/OfflineBanner';
import { TabHeader } from '@/components/shell/TabHeader';
import { colors } from '@/constants/theme';

/** The frame of every tab. `dataUpdatedAt` gives the offline banner the age of the screen's data. */
export function TabScreen({
  dataUpdatedAt,
  children,
}: PropsWithChildren<{ dataUpdatedAt?: number }>) {
  return (
    <View style={styles.screen}>
      <TabHeader />
      <OfflineBanner dataUpdatedAt={dataUpdatedAt} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
