import { ALL_DAY, everyDay, type Hours } from '@faaji/contract/hours';

type Dish = [picture: string, name: string, priceNaira: number, about: string, state?: 'sold out'];

export interface DemoRestaurant {
  picture: string;
  store: { name: string; area: string; about: string };
  deliveryNaira: number;
  hours: Hours;
  menu: Record<string, Dish[]>;
}

const ZOBO: Dish = ['zobo', 'Zobo', 800, 'Chilled hibiscus with ginger and pineapple, 50 cl.'];
const CHAPMAN: Dish = ['chapman', 'Chapman', 1800, 'With bitters, cucumber and a slice of orange.'];

export const RESTAURANTS: DemoRestaurant[] = [
  {
    picture: 'iya-basira',
    store: { name: 'Iya Basira', area: 'Surulere', about: 'Firewood rice and buka classics, day and night.' },
    deliveryNaira: 700,
    hours: everyDay(ALL_DAY),
    menu: {
      Rice: [
        ['jollof', 'Party jollof', 3200, 'Smoky from the firewood, with fried chicken.'],
        ['fried-rice', 'Fried rice', 3400, 'With liver, sweetcorn and green beans.'],
        ['ofada', 'Ofada rice and ayamase', 4200, 'Served in leaves, with assorted meat and an egg.'],
      ],
      Swallow: [['amala', 'Amala and abula', 2800, 'Gbegiri, ewedu and two pieces of goat meat.']],
      Sides: [
        ['dodo', 'Dodo', 900, 'Ripe plantain, fried soft.'],
        ['moi-moi', 'Moi moi', 1000, 'Steamed in leaves with egg and fish.', 'sold out'],
      ],
      Drinks: [ZOBO],
    },
  },
  {
    picture: 'suya-junction',
    store: { name: 'Suya Junction', area: 'Ikeja', about: 'Charcoal grills from dusk until late.' },
    deliveryNaira: 1000,
    hours: everyDay({ opens: '18:00', closes: '02:00' }),
    menu: {
      'From the grill': [
        ['suya', 'Beef suya', 3000, 'Thin-cut, with yaji, onions and tomato.'],
        ['asun', 'Asun', 4500, 'Smoked goat tossed in very hot pepper.'],
        ['grilled-fish', 'Grilled croaker', 8500, 'A whole fish with pepper sauce and plantain.'],
      ],
      Wraps: [['shawarma', 'Chicken shawarma', 3500, 'With a sausage, cabbage and chilli cream.']],
      Drinks: [CHAPMAN, ZOBO],
    },
  },
  {
    picture: 'ofe-kitchen',
    store: { name: 'Ofe Kitchen', area: 'Lekki', about: 'Slow-cooked soups, and yam pounded to order.' },
    deliveryNaira: 1200,
    hours: everyDay({ opens: '10:00', closes: '23:30' }),
    menu: {
      Soups: [
        ['egusi', 'Egusi soup', 4800, 'Melon seed and bitter leaf, with beef and stockfish.'],
        ['efo-riro', 'Efo riro', 4500, 'Greens, iru and smoked fish in palm oil.'],
        ['pepper-soup', 'Catfish pepper soup', 5500, 'Light and hot, with scent leaf.'],
      ],
      Swallow: [['pounded-yam', 'Pounded yam', 1500, 'Two wraps.']],
      Drinks: [CHAPMAN],
    },
  },
  {
    picture: 'small-chops-co',
    store: { name: 'Small Chops Co', area: 'Yaba', about: 'Party snacks without the party.' },
    deliveryNaira: 0,
    hours: [...everyDay({ opens: '08:00', closes: '20:00' }).slice(1), null],
    menu: {
      Snacks: [
        ['puff-puff', 'Puff-puff', 1200, 'Ten, still warm.'],
        ['meat-pie', 'Meat pie', 1100, 'Minced beef, potato and carrot.'],
        ['spring-rolls', 'Spring rolls', 2000, 'Six, with a sweet chilli dip.'],
      ],
      Drinks: [ZOBO, CHAPMAN],
    },
  },
  {
    picture: 'oja-fresh',
    store: { name: 'Oja Fresh', area: 'Gbagada', about: 'Groceries from this morning’s market.' },
    deliveryNaira: 1500,
    hours: everyDay({ opens: '07:00', closes: '21:00' }),
    menu: {
      'Fresh today': [
        ['tomatoes', 'Tomatoes', 3500, 'A small basket, about 2 kg.'],
        ['yam', 'Yam', 4000, 'One large tuber.'],
        ['eggs', 'Eggs', 5800, 'A crate of 30.'],
      ],
      Cupboard: [
        ['bread', 'Agege bread', 1300, 'A family loaf, unsliced.'],
        ['rice-bag', 'Long-grain rice', 9500, 'A 5 kg bag, free of stones.'],
      ],
    },
  },
];
