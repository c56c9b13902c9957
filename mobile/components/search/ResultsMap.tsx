import type { Bounds, ClinicPin, PostingFilters } from '@inlay/core/api/search';
import { toCoordinates } from '@inlay/core/rules/geo';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { MapStatus } from '@/components/search/MapStatus';
import { colors, spacing } from '@/constants/theme';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { MapPin, MapRegion } from '@/device/mapTypes';
import { useWorkerProfile } from '@/hooks/useMe';
import { useClinicPins } from '@/hooks/useSearch';
import { formatWage, formatYen } from '@/utils/format';
import { fitRegion, removeOverlappingLabels, toBounds, type MapSize } from '@/utils/mapGeometry';

function toMapPin({ clinicId, name, lat, lng, postingCount, maxWage }: ClinicPin): MapPin {
  const title = t('search.map.pin', { name, count: postingCount, wage: formatWage(maxWage) });
  return { id: clinicId, lat, lng, title, label: formatYen(maxWage) };
}

interface ResultsMapProps {
  filters: PostingFilters;
  /** The bounding box of every result. The map opens on it. */
  extent: Bounds;
}

/** Shows one pin for each clinic, and loads the pins of the visible region after a pan or zoom. */
export function ResultsMap({ filters, extent }: ResultsMapProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ClinicMap } = useDeviceServices();
  const profile = useWorkerProfile();
  const [size, setSize] = useState<MapSize>({ width: 0, height: 0 });
  const [visibleRegion, setVisibleRegion] = useState<MapRegion | null>(null);
  const [resetCount, setResetCount] = useState(0);
  const query = useClinicPins(filters, visibleRegion && toBounds(visibleRegion));

  const initialRegion = fitRegion(extent);
  const pins = query.data?.pins.map(toMapPin) ?? [];
  const center = filters.prefecture === undefined ? toCoordinates(profile) : null;

  function resetRegion() {
    setVisibleRegion(null);
    setResetCount(resetCount + 1);
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <ClinicMap
        key={resetCount}
        initialRegion={initialRegion}
        pins={removeOverlappingLabels(pins, visibleRegion ?? initialRegion, size)}
        circle={center ? { ...center, radiusKm: profile.radiusKm } : undefined}
        onPressPin={(clinicId) => navigation.navigate('ClinicPostings', { clinicId, filters })}
        onChangeRegion={setVisibleRegion}
      />
      <Row align="flex-start" justify="space-between" style={styles.overlay}>
        <MapStatus query={query} />
        <IconButton
          isFilled
          icon="maximize"
          label={t('search.map.showAll')}
          onPress={resetRegion}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 200, borderTopWidth: 1, borderColor: colors.line },
  overlay: { padding: spacing.md, pointerEvents: 'box-none' },
});
