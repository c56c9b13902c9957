import { getSearchArea, type AreaSettings } from '@inlay/core/rules/matching';
import { t } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { AreaSheet } from '@/components/area/AreaSheet';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useWorkerProfile } from '@/hooks/useMe';
import { formatPrefecture } from '@/utils/format';

function formatArea(settings: AreaSettings): string {
  const { center, radiusKm, prefectures } = getSearchArea(settings);
  const prefectureNames = prefectures.map(formatPrefecture);
  return (
    center ? [t('calendar.area.within', { radiusKm }), ...prefectureNames] : prefectureNames
  ).join(' + ');
}

/** Shows the worker's search area, and opens the sheet that changes it. */
export function AreaButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const areaText = formatArea(useWorkerProfile());
  return (
    <>
      <Touchable
        aria-label={`${t('calendar.area.title')}: ${areaText}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon name="map-pin" size={16} />
        <AppText variant="caption" bold color="brand" numberOfLines={2}>
          {areaText}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isSheetOpen && <AreaSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
});
