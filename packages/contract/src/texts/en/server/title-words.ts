/** For reading a seller's title. Search finds nothing by these: a sofa is furniture, but "sofa" finds no tables. */
export const titles = {
  /** At the start or the end of a line, or after a thing. */
  wanted: 'wanted, want to buy, wtb',
  /** Phrases in which such a word asks for nothing. */
  notWanted: 'not wanted, no longer wanted, never wanted, most wanted, wanted poster',
  /** At the start, or between who asks and a thing: "Family seeks flat". */
  seeks: 'looking for, looking to buy, looking to rent, searching for, seeking, seeks, seek, in search of',
  /** Whom an offer looks for, in every form: "Flatmate wanted" offers a room. */
  takers: `flatmate, flatmates, flat mate, flat mates, roommate, roommates, room mate, room mates, housemate, housemates,
      house mate, house mates, sharer, sharers, lodger, lodgers, tenant, tenants, subtenant, subtenants, buyer, buyers,
      new owner, new owners, offers, students, pupils, customers, clients, good home, good homes, loving home,
      loving homes, forever home, forever homes`,
  /** What follows them is not what a line looks for: "Sofa for my flatmate". */
  prepositions: 'for, as, by, with',
  /** The fillers of languages that do not ship, which name no model either. */
  foreignFillers: `pour, avec, sans, vends, vendre, de, en, et, con, sin, para, por, vendo, per, senza, da, di, com, sem,
      voor, met, te koop, zonder, za, na, do, dla, bez, po, od, sprzedam, за, на, для, без, продам`,
  price: {
    /** Before a price, and taken out of the title with it. */
    intros: 'for, for only, price, asking, just, budget, maximum, yours for',
    /** The same, unless they end a phrase, as in "collection only". */
    openers: 'only, now, now only, at, max',
    /** Right before a sum that is a bound or an addition. */
    limits: 'from, from only, to, up to, under, over, min, around, about, and, or, plus, +',
    /** Anywhere in the clause before a sum that is not the price. */
    others: `was, were, rrp, retail, retails, new price, when new, originally, original price, bought, paid, cost, costs, worth, value,
        valued, spent, save, discount, reduced by, voucher, gift card, credit, deposit, bills, charge, charges, fee, tax, ex vat,
        insurance, rental income, delivery, deliver, postage, shipping, reward, each, per item, per person, per bag, per kg,
        per acre, per hectare, per m², per m2, per sqm, per hour, per day, per week, a week, per year, a year, hourly, daily,
        weekly, yearly, finance`,
    firm: 'firm, fixed, cash, no offers',
    negotiable: 'ono, o.n.o, ovno, obo, neg, negotiable, or nearest offer, or best offer',
    monthly: 'per month, a month, month, monthly, pcm, pm',
  },
  /** Things by subcategory and type. `any` tells no type. */
  things: {
    electronics: {
      phones: 'phone, iphone, smartphone, samsung galaxy, google pixel, xiaomi, huawei, nokia, oneplus',
      computers: `laptop, notebook, macbook, thinkpad, chromebook, imac, pc, computer, ipad, tablet, monitor, printer,
          router, graphics card, ssd`,
      'tv-audio':
        'tv, television, soundbar, speaker, headphones, earbuds, airpods, amplifier, turntable, projector',
      'photo-video': 'camera, lens, dslr, gopro, drone, tripod, camcorder, nikon, canon eos',
      gaming: 'playstation, ps4, ps5, xbox, nintendo, games console',
    },
    home: {
      furniture: `sofa, settee, couch, armchair, chair, table, desk, bed, mattress, wardrobe, dresser, chest of
          drawers, bookcase, bookshelf, shelves, cabinet, cupboard, sideboard, stool, nightstand`,
      appliances: `fridge, refrigerator, freezer, washing machine, dryer, dishwasher, cooker, oven, microwave, vacuum
          cleaner, hoover, kettle, toaster, coffee machine, air fryer`,
      kitchenware: 'saucepan, frying pan, cutlery, crockery, dinner set, mug',
      decor: 'rug, carpet, curtains, cushion, vase, picture frame',
      lighting: 'lamp, chandelier, ceiling light',
      gardening: 'lawnmower, mower, strimmer, hedge trimmer, barbecue, bbq, greenhouse, shed, house plant',
    },
    clothing: {
      womenswear: 'dress, skirt, blouse, leggings',
      footwear: 'shoes, boots, trainers, sneakers, sandals, heels',
      accessories: 'handbag, wallet, scarf, sunglasses, hat',
      'jewellery-watches': 'necklace, bracelet, earrings, watch',
      any: 'jacket, coat, jeans, trousers, pants, shirt, jumper, sweater, hoodie, suit',
    },
    kids: {
      toys: 'toy, lego, playmobil, doll, barbie, teddy, jigsaw',
      'prams-seats': 'pram, pushchair, stroller, buggy, child seat, baby seat, car seat, booster seat',
      nursery: 'cot, crib, high chair, highchair, changing table, baby monitor',
    },
    sports: {
      bicycles: 'bike, bicycle, ebike, mountain bike, bmx',
      fitness: 'treadmill, dumbbells, kettlebell, exercise bike, rowing machine, weight bench, yoga mat',
      camping: 'tent, sleeping bag, fishing rod',
      'winter-sports': 'skis, ski boots, snowboard, ice skates, sled',
      'water-sports': 'kayak, canoe, surfboard, paddleboard, wetsuit',
      'ball-sports': 'golf clubs, golf bag, golf balls, racket, racquet, football, basketball',
    },
    'vehicle-parts': {
      'tyres-wheels': 'tyres, tires, rims, alloy wheels',
      mechanical: 'gearbox, clutch, turbocharger, exhaust, brake pads, brake discs, injector, shock absorber',
      bodywork: 'bumper, bonnet, fender, tailgate, wing mirror, windscreen, windshield',
      electrics: 'headlight, headlamp, tail light, alternator, starter motor, car battery',
      accessories: 'roof rack, roof box, floor mats, seat covers, bed cover',
    },
    'books-music': {
      books: 'book, novel, paperback, textbook, comics',
      recordings: 'vinyl, dvd, blu-ray',
      instruments: 'guitar, piano, violin, drum kit, saxophone, ukulele, flute, synthesizer',
    },
    pets: {
      any: 'puppy, puppies, kitten, dog, cat, rabbit, hamster, parrot, aquarium, fish tank, kennel',
    },
    antiques: {
      any: 'antique, coins, stamps, medal, oil painting, figurine, postcards',
    },
    'health-beauty': {
      any: 'perfume, makeup, lipstick, hair dryer, straightener, shaver, wheelchair, crutches',
    },
    tools: {
      any: `drill, saw, chainsaw, grinder, sander, welder, ladder, toolbox, generator, scaffolding, bricks,
          tiles, timber`,
    },
    'farm-business': {
      any: 'hay, straw, plough, plow, cattle, sheep, hens, pallets, cash register',
    },
    repair: {
      any: 'plumber, electrician, carpenter, painter, roofer, locksmith',
    },
    beauty: {
      any: 'hairdresser, barber, manicure, massage',
    },
  },
};
