import type { ComponentType, ReactElement } from 'react';
import type { PushMessage, PushTarget } from '@trundle/shared/api/push';
import type { Point } from '@trundle/shared/distance';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Starts receiving this device's messages. A new id replaces the last, and clears what that one had shown. */
  register(deviceId: string): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  openSettings(): Promise<void>;
  /** A tapped notification, the one that launched the app included. */
  onOpen(handler: (target: PushTarget) => void): Unsubscribe;
  /** What must still be heard with the app in the background, if anything. */
  keepListening(reason: 'order' | 'board' | null): Promise<void>;
}

export interface LocationService {
  /** Asks for permission if it must. */
  current(): Promise<Point | 'denied' | 'unavailable'>;
}

export interface Connectivity {
  /** Whether our own server can be reached: called at once, then on each change. */
  subscribe(listener: (online: boolean) => void): Unsubscribe;
  /** Checks now rather than at the next interval. */
  refresh(): void;
}

export interface MapRegion extends Point {
  latSpan: number;
  lngSpan: number;
}

/** One vendor, or a cluster when `count` is above one. */
export interface MapMarker extends Point {
  key: string;
  label: string;
  count: number;
  openNow: boolean;
}

export interface MapViewProps {
  /** The map moves whenever this changes. */
  region: MapRegion;
  markers: MapMarker[];
  onRegionChange(region: MapRegion): void;
  onMarkerPress(marker: MapMarker): void;
}

/**
 * Mounted only while open. Values are clock readings with no zone, `2027-03-26` or `17:30`, so the
 * phone's own zone cannot shift them. Times step by 15 minutes.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  onPick(value: string): void;
  onCancel(): void;
}

/** Google's PaymentDataRequest, in Google's own spelling. */
export interface GooglePayRequest {
  merchantInfo: object;
  allowedPaymentMethods: object[];
  transactionInfo: {
    totalPrice: string;
    totalPriceStatus: string;
    currencyCode: string;
    countryCode: string;
  };
}

/** Google's PaymentMethodData. */
export interface GooglePayToken {
  type: string;
  description: string;
  info: { cardNetwork: string; cardDetails: string };
  tokenizationData: { type: string; token: string };
}

export interface GooglePay {
  isAvailable(): Promise<boolean>;
  /** Null when the customer closes the sheet. */
  pay(request: GooglePayRequest): Promise<GooglePayToken | null>;
  Button: ComponentType<{ onPress(): void; disabled: boolean }>;
}

export interface ThreeDSecureViewProps {
  url: string;
  returnUrl: string;
  /** The bank's page has arrived at `returnUrl`. Only the server can say how it ended. */
  onReturn(): void;
  /** Rendered over the view when the bank's page fails to load. */
  renderError(retry: () => void): ReactElement;
}

/** Everything that the app needs from the device. The entry point builds it and hands it to App. */
export interface Services {
  apiUrl: string;
  storage: KeyValueStore;
  secureStore: KeyValueStore;
  /** A UUID from a secure random source. */
  newId(): string;
  push: PushService;
  location: LocationService;
  connectivity: Connectivity;
  /** Null where no map can be drawn, as on Android without a maps key. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  googlePay: GooglePay;
  ThreeDSecureView: ComponentType<ThreeDSecureViewProps>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  /** For an error that nothing handled. */
  reportCrash(error: Error): void;
  appVersion: string;
  hideSplash(): void;
}
