import { WORLD_CAMERA } from '@service-tracking/domain/geo/bounds';
import Constants from 'expo-constants';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from '../../theme';
import { MAP_COLORS } from '../../theme/mapColors';
import { CAMERA_MOVE_MS, MAX_ZOOM, MIN_ZOOM, NO_PADDING } from './constants';
import { googleStyle } from './googleStyle';
import { toLatLng } from './latLng';
import { MapMissing } from './MapNotices';
import type { MapCanvasProps } from './types';
import { useCameraCommands, type CameraDriver } from './useCameraCommands';

export function MapCanvas({
  ref,
  label,
  initialCamera = WORLD_CAMERA,
  padding: covered,
  onUserPan,
  onCameraRest,
  onPress,
  children,
}: MapCanvasProps): ReactElement {
  const view = useRef<MapView>(null);
  const [driver, setDriver] = useState<CameraDriver | null>(null);
  const padding = { ...NO_PADDING, ...covered };
  const onLayout = useCameraCommands(ref, driver, padding);
  const scheme = useTheme().dark ? 'dark' : 'light';
  const style = useMemo(() => googleStyle(MAP_COLORS[scheme]), [scheme]);

  // Google's map ends the app when it starts without a key.
  if (!Constants.expoConfig?.extra?.mapsKeyFor?.[Platform.OS]) {
    return <MapMissing reason="noKey" padding={padding} />;
  }

  const readCamera = () => view.current?.getCamera().catch(() => undefined);

  async function reportRest(): Promise<void> {
    const { center, zoom } = (await readCamera()) ?? {};
    if (!center || zoom === undefined) return;
    onCameraRest?.({ centre: { lat: center.latitude, lng: center.longitude }, zoom });
  }

  const readyDriver: CameraDriver = {
    move({ centre, zoom }, animated) {
      const camera = { center: toLatLng(centre), ...(zoom !== undefined && { zoom }) };
      if (animated) view.current?.animateCamera(camera, { duration: CAMERA_MOVE_MS });
      else view.current?.setCamera(camera);
    },
    async zoomBy(levels) {
      const zoom = (await readCamera())?.zoom;
      if (zoom !== undefined) view.current?.animateCamera({ zoom: zoom + levels });
    },
  };

  return (
    <MapView
      ref={view}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      initialCamera={{
        center: toLatLng(initialCamera.centre),
        zoom: initialCamera.zoom,
        heading: 0,
        pitch: 0,
      }}
      // The padding also keeps Google's logo in view.
      mapPadding={padding}
      customMapStyle={style}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onLayout={onLayout}
      onMapReady={() => setDriver(readyDriver)}
      onRegionChangeStart={(_, { isGesture }) => isGesture && onUserPan?.()}
      onRegionChangeComplete={reportRest}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress?.()}
    >
      {children}
    </MapView>
  );
}
