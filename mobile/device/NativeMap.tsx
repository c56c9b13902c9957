import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { ClinicMapProps } from '@/device/mapTypes';

export function NativeMap({ initialRegion, pins, onPressPin }: ClinicMapProps) {
  const { lat, lng, latDelta, lngDelta } = initialRegion;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: lat,
        longitude: lng,
        latitudeDelta: latDelta,
        longitudeDelta: lngDelta,
      }}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          title={pin.title}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          onPress={() => onPressPin?.(pin.id)}
        />
      ))}
    </MapView>
  );
}
