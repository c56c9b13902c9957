import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { PinMarker } from '@/components/map/PinMarker';
import { Touchable } from '@/components/Touchable';
import { colors, spacing } from '@/constants/theme';
import type { ClinicMapProps, MapRegion } from '@/device/mapTypes';
import { getMapScale, projectCoordinates, type MapSize } from '@/utils/mapGeometry';
import { PlottedMapBackground } from './PlottedMapBackground';

const MIN_LAT_DELTA = 0.002;
const MAX_LAT_DELTA = 20;

/** Widens `region` to the aspect ratio of `size`, as a native map does. */
function getVisibleRegion(region: MapRegion, size: MapSize): MapRegion {
  const scale = getMapScale(region, size);
  return { ...region, latDelta: size.height / scale.y, lngDelta: size.width / scale.x };
}

function Plot({ size, pins, circle, isFixed, ...props }: ClinicMapProps & { size: MapSize }) {
  const [initialRegion] = useState(props.initialRegion);
  const [region, setRegion] = useState(initialRegion);
  const scale = getMapScale(region, size);

  const panGesture = Gesture.Pan()
    .enabled(!isFixed)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setRegion((current) => ({
        ...current,
        lat: current.lat + changeY / scale.y,
        lng: current.lng - changeX / scale.x,
      })),
    )
    .onEnd(() => props.onChangeRegion?.(getVisibleRegion(region, size)));

  function zoomBy(factor: number) {
    const { latDelta, lngDelta } = region;
    const zoomedRegion = { ...region, latDelta: latDelta / factor, lngDelta: lngDelta / factor };
    setRegion(zoomedRegion);
    props.onChangeRegion?.(getVisibleRegion(zoomedRegion, size));
  }

  return (
    <>
      <GestureDetector gesture={panGesture}>
        <View>
          <PlottedMapBackground
            region={region}
            initialRegion={initialRegion}
            size={size}
            circle={circle}
          />
        </View>
      </GestureDetector>
      {pins.map((pin) => {
        const { x, y } = projectCoordinates(pin, region, size);
        return (
          <Touchable
            key={pin.id}
            aria-label={pin.title}
            disabled={isFixed}
            onPress={() => props.onPressPin?.(pin.id)}
            style={[styles.pin, { left: x, top: y, zIndex: pin.label === undefined ? 0 : 1 }]}
          >
            <PinMarker label={pin.label} icon={pin.icon} />
          </Touchable>
        );
      })}
      {!isFixed && (
        <Column style={styles.zoomButtons}>
          <IconButton
            isFilled
            icon="plus"
            label="Zoom in"
            isDisabled={region.latDelta <= MIN_LAT_DELTA}
            onPress={() => zoomBy(2)}
          />
          <IconButton
            isFilled
            icon="minus"
            label="Zoom out"
            isDisabled={region.latDelta >= MAX_LAT_DELTA}
            onPress={() => zoomBy(0.5)}
          />
        </Column>
      )}
    </>
  );
}

/** Plots the pins by their coordinates, with no map tiles. A drag pans it and two buttons zoom it. */
export function PlottedMap(props: ClinicMapProps) {
  const [size, setSize] = useState<MapSize | null>(null);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map]}
      // A browser reports a width of 0 while another screen covers the map.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <Plot {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.brandTint },
  pin: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  zoomButtons: { position: 'absolute', right: spacing.md, bottom: spacing.md, zIndex: 2 },
});
