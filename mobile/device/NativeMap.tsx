import type { Coordinates } from '@inlay/core/rules/geo';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';
import { PinMarker } from '@/components/map/PinMarker';
import { colors } from '@/constants/theme';
import type { ClinicMapProps, MapRegion } from '@/device/mapTypes';

/** Google Maps anchors a marker at its bottom edge by default, and Apple Maps at its center. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

function fromNativeRegion({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapRegion {
  // Android reports east minus west, which is negative when the view spans the antimeridian.
  const lngDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta };
}

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMap({
  initialRegion,
  pins,
  circle,
  isFixed = false,
  onPressPin,
  onChangeRegion,
}: ClinicMapProps) {
  const [nativeInitialRegion] = useState(() => toNativeRegion(initialRegion));
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={nativeInitialRegion}
      userInterfaceStyle="light"
      scrollEnabled={!isFixed}
      zoomEnabled={!isFixed}
      // A region describes the visible area only while north is up and the map is flat.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onChangeRegion?.(fromNativeRegion(region))}
    >
      {circle && (
        <Circle
          center={toLatLng(circle)}
          radius={circle.radiusKm * 1000}
          strokeColor={colors.brandMuted}
          strokeWidth={2}
          fillColor={colors.transparent}
        />
      )}
      {pins.map((pin) => (
        <Marker
          // Android draws a marker into a bitmap, so a new label gets a new marker.
          key={`${pin.id}:${pin.label}`}
          accessible
          accessibilityRole="button"
          accessibilityLabel={pin.title}
          coordinate={toLatLng(pin)}
          anchor={CENTER_ANCHOR}
          zIndex={pin.label === undefined ? 0 : 1}
          onPress={() => onPressPin?.(pin.id)}
        >
          <PinMarker label={pin.label} icon={pin.icon} />
        </Marker>
      ))}
    </MapView>
  );
}
