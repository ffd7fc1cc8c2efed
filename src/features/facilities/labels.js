import AccessibilityIcon from 'lucide-react-native/icons/accessibility';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import BedDoubleIcon from 'lucide-react-native/icons/bed-double';
import Building2Icon from 'lucide-react-native/icons/building-2';
import CarIcon from 'lucide-react-native/icons/car';
import CheckIcon from 'lucide-react-native/icons/check';
import CookingPotIcon from 'lucide-react-native/icons/cooking-pot';
import FlameIcon from 'lucide-react-native/icons/flame';
import GlassWaterIcon from 'lucide-react-native/icons/glass-water';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import WifiIcon from 'lucide-react-native/icons/wifi';
import ZapIcon from 'lucide-react-native/icons/zap';

import { i18n } from '../../i18n';

export const FACILITY_ICONS = {
  hall: LandmarkIcon,
  hostel: BedDoubleIcon,
  temple: FlameIcon,
  other: Building2Icon,
};

// These amenities are stored by key and translated. Any other is the representative's own text.
const AMENITY_ICONS = {
  parking: CarIcon,
  kitchen: CookingPotIcon,
  ac: SnowflakeIcon,
  lift: ArrowUpDownIcon,
  wheelchair: AccessibilityIcon,
  rooms: BedDoubleIcon,
  meals: UtensilsIcon,
  water: GlassWaterIcon,
  wifi: WifiIcon,
  generator: ZapIcon,
  security: ShieldCheckIcon,
};

export const COMMON_AMENITIES = Object.keys(AMENITY_ICONS);

export function describeAmenity(value) {
  const key = value.toLowerCase();
  if (!COMMON_AMENITIES.includes(key)) return { value, label: value, icon: CheckIcon };
  return { value, label: i18n.t(`facilities.amenityNames.${key}`), icon: AMENITY_ICONS[key] };
}
