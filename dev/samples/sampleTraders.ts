import type { VendorInput } from '@trundle/shared/api/trader';
import { anyOf, dish, extra, oneOf, type Dish } from './dishes';

export interface SampleTrader {
  email: string;
  vendor: Partial<VendorInput>;
  /** Kilometres north and east of the chosen place. */
  pitches: Record<string, [north: number, east: number]>;
  /** Minutes from now to the first session. */
  opensIn: number;
  menu: Record<string, Dish[]>;
}

const salsa = oneOf(
  'Salsa',
  extra('Pico de gallo'),
  extra('Smoky chipotle', 0, 'sulphites'),
  extra('Salsa macha', 50, 'peanuts sesame'),
);
const toppings = anyOf('Extras', extra('Guacamole', 150), extra('Soured cream', 80, 'milk'));

/** Made-up businesses, to try the app with. */
export const SAMPLE_TRADERS: SampleTrader[] = [
  {
    email: 'tacos@example.com',
    vendor: {
      name: 'Taco Trike',
      description: 'Corn tortillas pressed to order on the back of a three-wheeler.',
      cuisines: ['mexican'],
      deliveryEnabled: true,
      minOrderPence: 600,
    },
    pitches: { 'Market Square': [0.3, 0.2], 'Canal Wharf': [-0.9, 1.1] },
    opensIn: -60,
    menu: {
      Tacos: [
        dish(
          'Slow beef tacos',
          850,
          'celery milk',
          'Braised shin, white cheese, onion and lime.',
          salsa,
          toppings,
        ),
        dish(
          'Baja fish tacos',
          900,
          'wheat eggs fish crustaceans?',
          'Battered haddock, red slaw and lime mayo.',
          salsa,
          toppings,
        ),
        dish(
          'Squash and black bean tacos',
          750,
          '',
          'Roast squash, pickled onion and pumpkin seeds.',
          salsa,
          toppings,
        ),
      ],
      'Sides and sweets': [
        dish('Charred corn', 400, 'eggs milk', 'With chilli, lime and cheese.'),
        dish('Churros', 450, 'wheat milk soya hazelnut?', 'Four, with a pot of dark chocolate.'),
      ],
      Drinks: [dish('Horchata', 300, 'almond'), dish('Hibiscus cooler', 280, '')],
    },
  },
  {
    email: 'pizza@example.com',
    vendor: {
      name: 'Ember & Crust',
      description: 'Wood-fired sourdough from a converted horsebox.',
      cuisines: ['pizza', 'italian'],
      prepMinutes: 15,
      crossContact: 'Wheat flour is in the air and on every surface of our kitchen.',
    },
    pitches: { 'Brewery Yard': [-0.6, -0.7], 'Station Approach': [1.5, 0.3] },
    opensIn: -30,
    menu: {
      Pizzas: [
        dish(
          'Margherita',
          900,
          'wheat milk',
          'Tomato, mozzarella and basil.',
          anyOf('Extras', extra('Hot honey', 100), extra('Pesto', 120, 'milk cashew')),
        ),
        dish('Marinara', 750, 'wheat milk?', 'Tomato, garlic and oregano.'),
        dish(
          'Fennel sausage',
          1150,
          'wheat milk sulphites',
          'With bitter greens and smoked mozzarella.',
        ),
      ],
    },
  },
  {
    email: 'noodles@example.com',
    vendor: {
      name: 'Tuk Tuk Noodles',
      description: 'One very hot wok.',
      cuisines: ['thai'],
      deliveryEnabled: true,
      deliveryRadiusKm: 4,
      deliveryFeePence: 199,
      autoAcceptAdvance: true,
      crossContact: 'Every dish is cooked in the same wok as peanuts and prawns.',
    },
    pitches: { 'Old Mill Car Park': [1.1, -0.9], 'Library Steps': [0.2, -0.5] },
    opensIn: -90,
    menu: {
      Wok: [
        dish(
          'Pad thai',
          880,
          'eggs fish peanuts soya crustaceans?',
          'Rice noodles, tamarind and beansprouts.',
          oneOf(
            'With',
            extra('Tofu', 0, 'soya'),
            extra('Chicken', 100),
            extra('Prawns', 200, 'crustaceans'),
          ),
        ),
        dish(
          'Basil chicken and rice',
          920,
          'wheat molluscs soya peanuts? crustaceans?',
          'Properly hot.',
        ),
      ],
    },
  },
  {
    email: 'dosa@example.com',
    vendor: {
      name: 'The Dosa Cart',
      description: 'Crisp South Indian pancakes and fresh chutneys.',
      cuisines: ['indian', 'vegan'],
      autoAcceptAdvance: true,
    },
    pitches: { 'Park Gates': [-1.4, 0.6], 'Market Square': [0.3, 0.2] },
    opensIn: 900,
    menu: {
      Dosas: [
        dish('Masala dosa', 780, 'mustard cashew?', 'Spiced potato, sambar and coconut chutney.'),
        dish('Gunpowder dosa', 700, 'sesame mustard'),
      ],
    },
  },
  {
    email: 'burgers@example.com',
    vendor: {
      name: 'Flat Top Burgers',
      description: 'Smashed patties and skin-on chips.',
      cuisines: ['burgers'],
      isIndependent: false,
    },
    pitches: { 'Retail Park': [6, 5] },
    opensIn: -45,
    menu: {
      Burgers: [
        dish('Double cheeseburger', 950, 'wheat eggs milk mustard sesame'),
        dish('Chips', 350, 'wheat?'),
      ],
    },
  },
];
