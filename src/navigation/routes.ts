import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** No route has parameters: what a screen shows comes from the store. */
export type RouteParameters = Record<
  'Connect' | 'ScanQr' | 'Session' | 'Broadcasting' | 'Annotation' | 'Viewer' | 'Settings',
  undefined
>;

export type ScreenProps = NativeStackScreenProps<RouteParameters>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParameters {}
  }
}
