import type { IsoDate } from '@fleet/domain';
import { createContext, useContext, type ComponentType } from 'react';
import type { EventType } from '../replies';
import type { RouteLine, RoutePoint } from './routeLines';

/** What only the screens need of a device. An entry point hands it all in. */
export interface ScreenServices {
  dialogs: Dialogs;
  haptics: Haptics;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  TripMap: ComponentType<TripMapProps>;
}

export interface Dialogs {
  /** Resolves with whether the driver agreed. */
  confirm(question: Question): Promise<boolean>;
  alert(notice: Notice): void;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Notice {
  title: string;
  message: string;
  closeLabel: string;
}

export interface Haptics {
  /** A tick answers a choice, and `success` a confirmation. */
  play(haptic: 'tick' | 'success' | 'error'): void;
}

/** The picker is open for as long as it is mounted. */
export interface PickerProps<Value> {
  title: string;
  value: Value;
  onPick(value: Value): void;
  onDismiss(): void;
}

export type DatePickerProps = PickerProps<IsoDate> & { earliest?: IsoDate };
/** In minutes after midnight. */
export type TimePickerProps = PickerProps<number>;

/** The marker of an event, or of a pile of them at the place of the first. */
export interface MapEvent {
  id: string;
  type: EventType;
  lat: number;
  lon: number;
  /** What a screen reader calls the marker. */
  label: string;
  count: number;
  isChosen: boolean;
}

/** A middle, and how many degrees to show around it from edge to edge. */
export interface MapRegion {
  lat: number;
  lon: number;
  latSpan: number;
  lonSpan: number;
}

/** The map fills its parent. It draws later lines and markers over earlier ones. */
export interface TripMapProps {
  /** Never empty. */
  polyline: RoutePoint[];
  lines: RouteLine[];
  events: MapEvent[];
  /** The map opens on it, and moves to each new one. */
  region: MapRegion;
  /** After each move, tells what is in view. */
  onMove(view: MapRegion): void;
  onSelectEvent(markerId: string): void;
  onFail(): void;
}

export const ScreenServicesContext = createContext<ScreenServices | null>(null);

export function useScreenServices(): ScreenServices {
  const services = useContext(ScreenServicesContext);
  if (!services) throw new Error('useScreenServices needs a ScreenServicesContext above it');
  return services;
}
