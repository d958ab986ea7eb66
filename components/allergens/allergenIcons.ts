import type { LucideIcon } from 'lucide-react-native';
import Bean from 'lucide-react-native/icons/bean';
import Droplet from 'lucide-react-native/icons/droplet';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import Flower from 'lucide-react-native/icons/flower';
import Grip from 'lucide-react-native/icons/grip';
import LeafyGreen from 'lucide-react-native/icons/leafy-green';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import Shell from 'lucide-react-native/icons/shell';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Sprout from 'lucide-react-native/icons/sprout';
import Wheat from 'lucide-react-native/icons/wheat';
import Wine from 'lucide-react-native/icons/wine';
import type { Allergen } from '@trundle/shared/allergens';

export const ALLERGEN_ICONS: Record<Allergen, LucideIcon> = {
  celery: LeafyGreen,
  gluten: Wheat,
  crustaceans: Shrimp,
  eggs: Egg,
  fish: Fish,
  lupin: Flower,
  milk: Milk,
  molluscs: Shell,
  mustard: Droplet,
  peanuts: Bean,
  sesame: Grip,
  soya: Sprout,
  sulphites: Wine,
  tree_nuts: Nut,
};
