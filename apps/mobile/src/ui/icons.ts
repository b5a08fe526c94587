import type { EventType, TripContext, VehicleType } from '@fleet/domain';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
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

export const VEHICLE_ICONS: Record<VehicleType, LucideIcon> = {
  car: Car,
  van: Van,
  truck: Truck,
  motorcycle: Motorbike,
};

export const EVENT_ICONS: Record<EventType, LucideIcon> = {
  harsh_brake: ChevronsDown,
  harsh_accel: ChevronsUp,
  harsh_turn: CornerUpRight,
  speeding: Gauge,
  phone_handling: Smartphone,
  call: Phone,
};

export const CONTEXT_ICONS: Record<TripContext, LucideIcon> = {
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
};
