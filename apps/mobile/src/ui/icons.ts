import { VEHICLE_TYPES, type TripContext, type VehicleType } from '@fleet/domain';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Coffee from 'lucide-react-native/icons/coffee';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Gauge from 'lucide-react-native/icons/gauge';
import Moon from 'lucide-react-native/icons/moon';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import Truck from 'lucide-react-native/icons/truck';
import Van from 'lucide-react-native/icons/van';
import { knownKind, type EventType } from '../replies';

const VEHICLE_ICONS: Record<VehicleType | 'unknown', LucideIcon> = {
  car: Car,
  van: Van,
  truck: Truck,
  motorcycle: Motorbike,
  unknown: Car,
};

export function vehicleIcon(type = 'car'): LucideIcon {
  return VEHICLE_ICONS[knownKind(VEHICLE_TYPES, type)];
}

export const EVENT_ICONS: Record<EventType, LucideIcon> = {
  harsh_brake: ChevronsDown,
  harsh_accel: ChevronsUp,
  harsh_turn: CornerUpRight,
  speeding: Gauge,
  phone_handling: Smartphone,
  call: Phone,
  unknown: CircleDot,
};

export const CONTEXT_ICONS: Record<TripContext | 'unknown', LucideIcon> = {
  day: Sun,
  night: Moon,
  weekday: Briefcase,
  weekend: Coffee,
  clear: CloudSun,
  rain: CloudRain,
  snow: Snowflake,
  fog: CloudFog,
  fluid: ChevronsRight,
  dense: TrafficCone,
  unknown: CircleDot,
};
