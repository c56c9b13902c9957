import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import type { ClinicMapProps } from '@/device/mapTypes';

/** Plots the pins by their coordinates, with no map tiles. */
export function PlottedMap({ initialRegion: region, pins, onPressPin }: ClinicMapProps) {
  return (
    <View style={StyleSheet.absoluteFill}>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.title}
          onPress={() => onPressPin?.(pin.id)}
          style={{
            position: 'absolute',
            left: `${50 + ((pin.lng - region.lng) / region.lngDelta) * 100}%`,
            top: `${50 - ((pin.lat - region.lat) / region.latDelta) * 100}%`,
          }}
        >
          <Icon name="map-pin" />
        </Pressable>
      ))}
    </View>
  );
}
