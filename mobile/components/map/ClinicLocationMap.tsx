import type { ClinicSummary } from '@inlay/core/api/profiles';
import { toCoordinates } from '@inlay/core/rules/geo';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { useDeviceServices } from '@/device/DeviceServicesContext';

/** About 700 m from top to bottom. */
const REGION_DELTA = 0.006;

/** A small fixed map with the clinic's pin. A former user has no location, and gets no map. */
export function ClinicLocationMap({ clinic }: { clinic: ClinicSummary }) {
  const { t } = useTranslation();
  const { ClinicMap } = useDeviceServices();
  const coordinates = toCoordinates(clinic);
  if (!coordinates || clinic.name === null) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('search.map.clinicLocation', { name: clinic.name })}
      style={styles.frame}
    >
      <View aria-hidden style={styles.map}>
        <ClinicMap
          key={`${coordinates.lat},${coordinates.lng}`}
          isFixed
          initialRegion={{ ...coordinates, latDelta: REGION_DELTA, lngDelta: REGION_DELTA }}
          pins={[{ ...coordinates, id: clinic.id, title: clinic.name, icon: 'map-pin' }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 150,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  // Touches pass to the scroll view around the map.
  map: { flex: 1, pointerEvents: 'none' },
});
