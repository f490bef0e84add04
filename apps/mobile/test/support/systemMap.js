import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

export const camera = {
  animateToRegion: jest.fn(),
  getMapBoundaries: async () => ({
    southWest: { latitude: 36, longitude: 6 },
    northEast: { latitude: 47, longitude: 19 },
  }),
};

export const Marker = Pressable;

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => camera);
  return <View {...props} />;
}
