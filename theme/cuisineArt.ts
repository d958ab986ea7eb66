import type { LucideIcon } from 'lucide-react-native';
import Beef from 'lucide-react-native/icons/beef';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import Drumstick from 'lucide-react-native/icons/drumstick';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Hamburger from 'lucide-react-native/icons/hamburger';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Leaf from 'lucide-react-native/icons/leaf';
import Pizza from 'lucide-react-native/icons/pizza';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Soup from 'lucide-react-native/icons/soup';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Cuisine } from '@trundle/shared/cuisines';
import { liveries } from './colours';

const { tomato, turmeric, lime, lagoon, damson, cocoa } = liveries;

const ART: Record<Cuisine, { Glyph: LucideIcon; ground: string; paint: string }> = {
  burgers: { Glyph: Hamburger, ...turmeric },
  pizza: { Glyph: Pizza, ...tomato },
  mexican: { Glyph: Citrus, ...lime },
  indian: { Glyph: CookingPot, ...turmeric },
  caribbean: { Glyph: TreePalm, ...lagoon },
  middle_eastern: { Glyph: Sandwich, ...damson },
  chinese: { Glyph: Soup, ...tomato },
  thai: { Glyph: Soup, ...damson },
  vietnamese: { Glyph: Soup, ...lime },
  japanese: { Glyph: Fish, ...damson },
  korean: { Glyph: Flame, ...tomato },
  african: { Glyph: CookingPot, ...tomato },
  greek: { Glyph: Salad, ...lagoon },
  italian: { Glyph: Utensils, ...lime },
  british: { Glyph: EggFried, ...lagoon },
  barbecue: { Glyph: Beef, ...cocoa },
  chicken: { Glyph: Drumstick, ...turmeric },
  seafood: { Glyph: Shrimp, ...lagoon },
  vegan: { Glyph: Leaf, ...lime },
  bakery: { Glyph: Croissant, ...cocoa },
  desserts: { Glyph: IceCreamCone, ...damson },
  coffee: { Glyph: Coffee, ...cocoa },
  other: { Glyph: Utensils, ...turmeric },
};

/** A vendor is drawn by its first cuisine. */
export const cuisineArt = (cuisines: readonly Cuisine[]) => ART[cuisines[0] ?? 'other'];
