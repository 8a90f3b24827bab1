import type { CompanyCategory } from '@orada/domain';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import Factory from 'lucide-react-native/icons/factory';
import Fuel from 'lucide-react-native/icons/fuel';
import Hotel from 'lucide-react-native/icons/hotel';
import Landmark from 'lucide-react-native/icons/landmark';
import Pill from 'lucide-react-native/icons/pill';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';

export const CATEGORY_ICONS: Record<CompanyCategory, LucideIcon> = {
  supermarket: ShoppingBasket,
  coffee_shop: Coffee,
  restaurant: Utensils,
  fuel_station: Fuel,
  shopping_centre: Store,
  clothing_store: Shirt,
  electronics_store: Smartphone,
  pharmacy: Pill,
  bank: Landmark,
  hotel: Hotel,
  car_dealer: Car,
  factory: Factory,
  office: Building,
  other: Briefcase,
};
