import Constants from 'expo-constants';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { pinKey, type MapArea, type PinMapProps } from './area';
import { DrawnMap } from './DrawnMap';
import { HereMark } from './HereMark';
import { PinMark } from './PinMark';

const regionOf = ({ lat, lon, height, width }: MapArea): Region => ({
  latitude: lat,
  longitude: lon,
  latitudeDelta: height,
  longitudeDelta: width,
});

function TiledMap({ area, pins, here, chosenId, controls }: PinMapProps) {
  const { t } = useTranslation('directory');
  const map = useRef<MapView>(null);
  // The map reports where it came to rest. Sending it there again would make it creep.
  const restingAt = useRef(area);
  useEffect(() => {
    if (area !== restingAt.current) map.current?.animateToRegion(regionOf(area));
  }, [area]);

  function report({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) {
    restingAt.current = {
      lat: latitude,
      lon: longitude,
      height: latitudeDelta,
      width: Math.abs(longitudeDelta),
    };
    controls?.onMove(restingAt.current);
  }

  return (
    <View style={[look.map, !controls && look.still]}>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        initialRegion={regionOf(area)}
        onRegionChangeComplete={report}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        userInterfaceStyle="light"
        style={look.map}
      >
        {pins.map((pin) => (
          <Marker
            key={pinKey(pin)}
            coordinate={{ latitude: pin.lat, longitude: pin.lon }}
            anchor={{ x: 0.5, y: 0.5 }}
            accessibilityLabel={pin.name ?? t('pins.cluster', { count: pin.count })}
            onPress={() => controls?.onPinPress(pin)}
          >
            <PinMark count={pin.count} isChosen={pin.id === chosenId} />
          </Marker>
        ))}
        {here && (
          <Marker coordinate={{ latitude: here.lat, longitude: here.lon }} anchor={{ x: 0.5, y: 0.5 }}>
            <HereMark />
          </Marker>
        )}
      </MapView>
    </View>
  );
}

/** Google's map where the build has a key for it. Without one it would crash on Android. */
export function PinMap(props: PinMapProps) {
  const hasKey = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
  return hasKey ? <TiledMap {...props} /> : <DrawnMap {...props} />;
}

const look = StyleSheet.create({ map: { flex: 1 }, still: { pointerEvents: 'none' } });
