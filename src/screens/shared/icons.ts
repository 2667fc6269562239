import type { LucideIcon } from 'lucide-react-native';
import Bubbles from 'lucide-react-native/icons/bubbles';
import Car from 'lucide-react-native/icons/car';
import Construction from 'lucide-react-native/icons/construction';
import Droplet from 'lucide-react-native/icons/droplet';
import Fuel from 'lucide-react-native/icons/fuel';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Receipt from 'lucide-react-native/icons/receipt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ExpenseCategory } from '../../domain/expense';
import type { VehicleType } from '../../domain/vehicle';

export const VEHICLE_ICONS: Record<VehicleType, LucideIcon> = { car: Car, motorcycle: Motorbike };

export const EXPENSE_ICONS: Record<ExpenseCategory, LucideIcon> = {
  fuel: Fuel,
  toll: Construction,
  rent: KeyRound,
  wash: Bubbles,
  tyre: LifeBuoy,
  oil: Droplet,
  data: Smartphone,
  other: Receipt,
};

export const VERDICT_ICONS = {
  green: { icon: ThumbsUp, tone: 'positive' },
  red: { icon: ThumbsDown, tone: 'negative' },
} as const;
