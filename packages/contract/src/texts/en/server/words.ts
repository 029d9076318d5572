import { titles } from './title-words';

/**
 * What buyers type, for the search reader. A list is separated by commas, and its entries may be phrases. The
 * catalogue's own labels, and plurals, need no entry. A translation lists what its speakers say, not these words.
 */
export const words = {
  /** Never required of an ad. */
  fillers: `a, an, the, and, or, of, in, at, on, to, for, from, by, with, as, but, that, which, is, are, has, have, any,
    some, something, anything, my, our, only, just, very, really, please, ideally, preferably, near, nearby, near me,
    close to, local, available, i want, i need, we want, we need, want, wanted, need, needed, i would like, i'd like,
    looking for, looking to, i am looking for, i'm looking for, im looking for, searching for, seeking, show me,
    find me, must be, must have, cheap, cheapest, affordable, inexpensive, bargain, low cost, low price, good, great,
    best, decent, nice, lovely, reliable, economical, good condition, great condition, excellent condition,
    well maintained, well kept, well looked after, good shape, good nick, working order, good value, value for money,
    reasonably priced, well priced, low budget, fuel efficient, dependable, tidy, immaculate, mint condition, good quality,
    i have, i've got, i'm after, im after, i am after, can i get, where can i, do you have, does anyone have, anyone,
    got any, hoping to, trying to, would like, find, get, should be, should have, needs to be, has to be, that's,
    fitted with, equipped with, comes with, either, on offer, deals, listings, ads, adverts, thanks`,
  /** Not required before a vehicle. */
  vague:
    'small, little, compact, big, large, spacious, roomy, family, first, old, older, newer, newish, recent, modern, clean, mint, budget, quality, sporty',
  /** Between two things of which one will do. */
  alternatives: 'or',
  negations: 'no, not, non, without, except, excluding',
  /** Not required before a digit: a "Golf Mk4" is a Golf 4. */
  generations: 'mk, mark, gen, generation',

  category: {
    transport: 'vehicle, motor vehicle',
    'real-estate': 'property, properties, realty, accommodation',
    goods: 'stuff',
    services: 'tradesman, tradesmen',
  },
  subcategory: {
    cars: 'car, automobile, motorcar, passenger car',
    trucks:
      'truck, lorry, lorries, hgv, lgv, heavy goods vehicle, heavy truck, heavy duty truck, commercial vehicle',
    buses: 'bus, busses, omnibus',
    moto: 'motorcycle, motorbike, motor bike, motor cycle, moto',
    machinery: 'machinery, plant machinery, heavy equipment, construction equipment, farm machinery',
    flats: 'flat, apartment, appartment, apt, condo, condominium',
    houses: 'house',
    rooms: 'room, flatshare, flat share, houseshare, house share, bedsit, lodging, roommate',
    land: 'plot, building plot, vacant lot, building lot, acreage',
    commercial: 'commercial property, business premises, premises, office space, retail space',
    electronics: 'gadgets, electricals',
    home: 'household, homeware, home and garden',
    clothing: 'clothes, apparel, fashion, garments',
    kids: "kid, children, children's, childrens, child",
    sports: 'sports equipment, sporting goods',
    'vehicle-parts': 'car parts, auto parts, truck parts, spare parts, parts, spares',
    pets: 'pets, pet supplies, pet accessories, animals',
    'books-music': 'books and media',
    antiques: 'antiques, collecting, collectibles, collectables, memorabilia',
    'health-beauty': 'health, beauty products, personal care',
    tools: 'tools, diy, building supplies, building materials, home improvement',
    'farm-business': 'farm, farming, agriculture, agricultural, farm supplies, business equipment',
    repair: 'handyman, repairman, repairer',
    moving: 'removals, removal, movers, mover, man with a van, man and van, relocation',
    cleaning: 'cleaner, housekeeper, housekeeping, maid',
    tutoring: 'tutor, tuition, lessons, grinds, private teacher',
    beauty: 'beautician, beauty salon',
  },
  price: { free: 'giveaway, give away, freebie, for free, free to a good home' },
  value: {
    body: {
      hatchback:
        'hatch, hatch back, liftback, small car, city car, supermini, compact car, runaround, runabout',
      saloon: 'sedan',
      estate: 'station wagon, wagon, estate car, shooting brake',
      suv: 'crossover, sport utility vehicle, off-roader, offroader, 4x4',
      coupe: '',
      convertible: 'cabriolet, cabrio, soft top, softtop, roadster, ragtop, drop top, droptop, open top',
      mpv: 'minivan, mini van, people carrier, people mover, multi-purpose vehicle',
      pickup: 'pick-up, pickup truck, pick-up truck, ute',
      'tractor-unit':
        'tractor head, truck tractor, tractor truck, artic, artic unit, 18 wheeler, articulated lorry, semi, semi truck, semi tractor, prime mover, big rig',
      tipper: 'dump truck, dumper, tipper truck, tipper wagon, tipping truck, tipping lorry',
      box: 'box truck, box van, luton',
      van: 'panel van, cargo van, delivery van',
      flatbed: 'flat bed, dropside',
      curtainsider: 'curtain sider, curtain side, curtain sided, curtainside, tautliner',
      refrigerated:
        'reefer, fridge truck, fridge van, fridge lorry, freezer truck, freezer van, chiller truck, chiller van',
      tanker: 'tank truck',
      mixer: 'cement mixer, mixer truck, cement truck',
      chassis: 'chassis cab',
      trailer: 'semi-trailer, semitrailer',
    },
    type: {
      minibus: 'mini bus, shuttle bus',
      'city-bus': 'transit bus',
      coach: 'tour bus, motorcoach',
      road: 'naked bike, street bike',
      sport: 'sportbike, sports bike, superbike',
      touring: 'tourer',
      cruiser: 'chopper',
      'off-road': 'offroad, dirt bike, dirtbike, enduro, motocross, trail bike',
      scooter: 'moped',
      quad: 'atv, quad bike, four-wheeler',
      excavator: 'digger, backhoe',
      loader: 'loading shovel, skid steer',
      forklift: 'fork lift, lift truck, forklift truck',
      bulldozer: 'dozer',
      roller: 'compactor, steamroller',
      harvester: 'combine, combine harvester',
      phones: 'mobile phone, cellphone, cell phone, smartphone',
      computers: 'computers, computer equipment',
      'tv-audio': 'home entertainment, sound and vision',
      'photo-video': 'photography, camera gear',
      gaming: 'games and consoles',
      appliances: 'white goods, home appliances, household appliances, kitchen appliances',
      kitchenware: 'kitchen utensils, housewares',
      decor: 'decoration, home decor, ornaments, soft furnishings',
      lighting: 'light fittings, light fixtures',
      gardening: 'garden supplies, garden equipment, yard equipment',
      womenswear:
        "women's clothing, women's clothes, womens clothing, womens clothes, ladies clothes, ladieswear",
      menswear: "men's clothing, men's clothes, mens clothing, mens clothes",
      footwear: 'shoes',
      'jewellery-watches': 'jewelry and watches',
      toys: 'playthings',
      kidswear: "kids clothes, kids clothing, children's clothes, children's clothing, childrenswear",
      'prams-seats': 'strollers and car seats, baby transport',
      nursery: 'baby gear, baby equipment',
      bicycles: 'bike, pushbike, cycling',
      fitness: 'gym equipment, exercise equipment, workout gear',
      camping: 'camping, camping gear, outdoor gear',
      'winter-sports': 'snow sports',
      'water-sports': 'watersports',
      'ball-sports': 'team sports',
      'tyres-wheels': 'tires and wheels, wheels and tyres, wheels and tires',
      mechanical: 'engine parts, drivetrain',
      bodywork: 'body parts, body panels',
      electrics: 'electrical parts',
      interior: 'interior trim',
      books: 'literature',
      recordings: 'music and movies, recordings',
      instruments: 'instruments',
    },
    features: {
      'air-conditioning': 'aircon, air con, a/c, air conditioned, climate control',
      navigation: 'sat nav, satnav, nav',
      'parking-sensors': 'park assist, pdc, reversing sensors, backup sensors',
      'heated-seats': 'seat heating, seat warmers',
      'leather-seats': 'leather interior, leather upholstery, full leather',
      sunroof: 'sun roof, moonroof, panoramic roof',
      'tow-bar': 'towbar, tow hitch, trailer hitch',
      retarder: 'intarder',
      'sleeper-cab': 'sleeper, sleeping cab',
      'parking-heater': 'night heater, auxiliary heater, bunk heater',
      'tail-lift': 'taillift, liftgate, lift gate',
      'loader-crane': 'with crane, hiab, knuckle boom',
      'wheelchair-access': 'wheelchair accessible, low floor',
      'on-board-toilet': 'with toilet, onboard toilet, with restroom, wc',
      abs: 'anti-lock brakes',
      'heated-grips': 'grip heaters',
      panniers: 'saddlebags, side cases',
      'enclosed-cab': 'closed cab, full cab',
      'quick-coupler': 'quick hitch, quick attach',
      'road-legal': 'street legal, road registered',
      balcony: 'balconies, loggia',
      garden: 'yard, backyard',
      lift: 'elevator',
      parking: 'parking space, parking spot, car space, off-street parking',
      furnished: 'fully furnished',
      'fitted-kitchen': 'built-in kitchen, equipped kitchen',
      'pets-allowed': 'pet friendly, pets ok, pets welcome, dog friendly, dogs allowed, cats allowed',
    },
    damage: {
      undamaged: 'not damaged, no damage, accident free, no accidents',
      damaged: 'crashed, accident damaged, wrecked, write-off, totaled',
    },
    vat: {
      deductible: 'vat, vat qualifying, vat reclaimable, vat invoice, plus vat, ex vat',
      'not-deductible': 'no vat, margin scheme',
    },
    sellerType: {
      private: 'private, private sale, by owner',
      business: 'business, dealer, dealership, trader, trade seller',
    },
    fuel: {
      petrol: 'gasoline, gas, unleaded, petrol engine',
      diesel: 'derv, diesel engine, turbodiesel',
      hybrid: 'phev, hev, plug-in hybrid, plugin hybrid, self-charging',
      electric: 'ev, evs, bev, electric vehicle, fully electric, all-electric, battery electric',
      gas: 'lpg, cng, autogas, natural gas, propane, bi-fuel',
    },
    gearbox: {
      manual:
        'stick shift, stickshift, with a stick, manual shift, manual box, manual gearbox, manual transmission, standard transmission',
      automatic:
        'auto, automatic gearbox, automatic transmission, auto gearbox, auto transmission, autobox, auto box, automatic box, self-shifting',
    },
    drive: {
      front: 'fwd, front-wheel drive',
      rear: 'rwd, rear-wheel drive',
      all: 'awd, 4wd, 4x4, all-wheel drive, four-wheel drive, 4-wheel drive',
    },
    colour: { grey: 'gray' },
    condition: {
      new: 'brand new, unused',
      used: '',
      'for-parts':
        'for spares, spares or repair, spares or repairs, breaking, non-runner, salvage, not working',
    },
    deal: {
      sale: 'sale, on sale, buy, to buy, purchase, selling',
      'rent-month': `rent, for rent, rental, renting, to let, let, letting, lease, for lease, long-term, per month, a month,
        monthly, pcm`,
      'rent-day': `rent, to rent, for rent, rental, short let, short-term, holiday let, holiday rental, vacation rental,
        per night`,
    },
    rooms: { 0: 'studio flat, studio apartment' },
  },
  /** Anything that is not marked new. */
  secondHand: 'used, second-hand, secondhand, 2nd hand, pre-owned, preowned, preloved, pre-loved',

  /** Names of a field, as in "year 2015" and "diesel powered". */
  attribute: {
    price: 'price, price range, price bracket, priced, cost, costing, price of, budget, budget of, budget is',
    year: 'yr, reg, registered, registered in, first registered, built, built in, model year, made, made in, manufactured, manufactured in, produced, produced in, year of manufacture, dated',
    mileageKm: 'milage, mileage of, odometer, on the clock, driven, done, covered',
    make: 'brand',
    body: 'body, body type, body style, shape, version, variant, model',
    fuel: 'fuel type, powered, fuelled, fueled, engined, runs on, running on, version, variant, model, option',
    gearbox: 'gearbox type, transmission, gears, gear, version, variant, model, option',
    colour: 'color, coloured, colored',
    inspectionUntil: 'inspection, inspection valid, inspected, mot, nct, cvrt',
    extraCosts: 'extra costs, service charge, bills, utilities',
    size: 'sz',
    grossWeight: 'gross, gvw, gvwr, mam',
    area: 'floor area',
  },
  unit: {
    money: 'euro, euros, pound, pounds, quid, dollar, dollars, bucks',
    km: 'kms, kilometres, kilometers, on the clock',
    miles: 'miles, mile, mi, mls',
    cc: 'ccm, cm3',
    hp: 'bhp, ps, horsepower',
    kW: 'kw',
    l: 'l, litre, litres, liter, liters',
    kg: 'kgs, kilos',
    t: 'ton, tons, tonne, tonnes, tonner',
    h: 'hrs, hours',
    /** An age, which is read as the year that it leads back to. */
    age: 'years, years old, year old, yrs, yrs old, years of age',
    m2: 'sqm, sq m, square metres, square meters',
  },
  counted: {
    year: 'model, reg, plate, registration',
    rooms: 'room, rooms, roomed, bed, beds, bedroom, bedrooms, bedroomed, br, bhk',
    seats: 'seat, seats, seater',
    doors: 'door, doors, dr',
    previousOwners: 'owner, owners, previous owner, previous owners, keeper, keepers',
    axles: 'axle, axles',
  },
  /** From one upwards. */
  numbers: 'one, two, three, four, five, six, seven, eight, nine',
  range: {
    atMost: `under, below, up to, upto, until, till, max, maximum, at most, less than, no more than, not more than,
      cheaper than, lower than, fewer than, not over, not above, no higher than, no greater than, not exceeding, less then, up till, sub, within, <`,
    atLeast: `over, above, from, since, min, minimum, at least, more than, bigger than, larger than, starting at, starting from,
      no less than, not less than, not under, greater than, higher than, more then, exceeding, upwards of, north of, >`,
    notBefore: 'no older than, not older than, no earlier than, not before',
    notAfter: 'no newer than, not newer than, no later than, not after',
    before: 'before, pre, prior to, older than, earlier than',
    after: 'after, post, newer than, later than, younger than',
    about: 'about, around, approx, approximately, roughly, circa, around the, in the region of',
    between: 'between, in the range of',
    /** Before a round sum that is no year. */
    budget: 'for, i have',
    to: 'to, and, or, until, till, through, thru',
    orLess: 'or less, or under, or below, or cheaper, and under, and below, max, maximum, at most, tops',
    orMore: 'or more, or over, or above, or higher, and up, and over, and above, upwards, plus',
    orOlder: 'or older, or earlier, and older, and earlier',
    orNewer: 'or newer, or later, or younger, and newer, and later, onwards, onward',
    /** Said after a price, and not required of an ad. */
    asides: 'ono, obo, cash, budget',
    thousand: 'k, thousand, grand',
  },

  /** Entries are separated by semicolons. The left side is also read as the right. */
  shorthands: `home for sale = house for sale; home for rent = house for rent; home to rent = house to rent;
    low mileage = under 100000 km; high mileage = over 150000 km; low miles = under 100000 km; low km = under 100000 km;
    voxhall = vauxhall; voxall = vauxhall; pergeot = peugeot; pugot = peugeot; porsh = porsche; hundi = hyundai;
    hunday = hyundai; voltswagon = volkswagen; mitsibushi = mitsubishi; beemer = bmw; bimmer = bmw`,

  /** Groups are separated by semicolons. Each word of a group finds the others. */
  synonyms: `sofa, settee, couch; sofa bed, sofabed, sleeper sofa; fridge, refrigerator; cooker, stove; hob, cooktop, stovetop;
    tumble dryer, clothes dryer, tumble drier; washing machine, washer; vacuum cleaner, vacuum, hoover; tv, television, telly;
    phone, mobile phone, cellphone, cell phone, smartphone, telephone; laptop, notebook; pc, computer; headphones, earphones,
    earbuds; speaker, loudspeaker; record player, turntable; hifi, hi-fi, stereo; sat nav, satnav, gps; wardrobe, closet, armoire;
    chest of drawers, dresser; cupboard, cabinet; bookcase, bookshelf, bookshelves; shelf, shelves, shelving; bedside table,
    nightstand, night stand, bedside locker; sideboard, credenza; armchair, easy chair; footstool, ottoman, pouffe; rug, carpet;
    curtains, drapes; duvet, comforter, quilt; tap, faucet; bath, bathtub; basin, sink, washbasin; toilet, loo; torch, flashlight;
    barbecue, bbq, barbeque, grill; lawnmower, mower; strimmer, string trimmer, weed whacker; spanner, wrench; bin, dustbin,
    trash can, garbage can; cutlery, flatware, silverware; crockery, dinnerware, tableware; frying pan, skillet; timber, lumber;
    bike, bicycle, pushbike; ebike, e-bike, electric bike, electric bicycle; treadmill, running machine; football, soccer;
    table tennis, ping pong; pram, pushchair, stroller, buggy, baby carriage; cot, crib; nappy, diaper; highchair, high chair;
    trainers, sneakers; trousers, pants; jumper, sweater, pullover; hoodie, hoody; waistcoat, vest; wellies, wellingtons,
    rain boots; swimsuit, swimming costume, bathing suit; pyjamas, pajamas; handbag, purse; backpack, rucksack; suitcase,
    luggage; glasses, spectacles, eyeglasses; jewellery, jewelry; watch, wristwatch; tyre, tire; rims, alloys, alloy wheels;
    windscreen, windshield; bonnet, hood; silencer, muffler; gearbox, transmission; headlight, headlamp; towbar, tow bar, tow
    hitch; number plate, license plate; lorry, truck; motorbike, motorcycle; caravan, travel trailer; motorhome, campervan,
    camper, rv; puppy, pup; aquarium, fish tank; violin, fiddle; maths, math, mathematics; hairdresser, hairstylist;
    babysitter, childminder, nanny; grey, gray; colour, color; aluminium, aluminum; wooden, wood; ladies, women, womens;
    gents, men, mens`,

  /** Whole words that are never corrected, nor taken for the start of a longer one. */
  things: `bag, ball, band, bar, bat, bed, bell, belt, bench, bird, blind, board, boat, boiler, book, boot, bottle, bowl, brake,
    brick, cable, cage, camera, canoe, cap, card, cart, cat, chain, chair, charger, clock, coat, coin, comic, console, cover,
    cow, cup, desk, dog, doll, door, dress, drill, drone, drum, dryer, engine, fan, fence, fish, flute, frame, freezer, game,
    garage, garden, gate, glass, glove, goat, gold, guitar, hammer, harp, hat, hay, heater, helmet, hen, horse, hose, ipad, iphone, iron,
    jacket, jeans, kayak, kettle, kite, kitten, knife, ladder, lamp, lathe, lens, light, lock, log, map, mat, mattress,
    mirror, monitor, motor, mouse, mug, net, oven, paint, pan, pen, pet, piano, pipe, plant, plate, pony, pool, pot,
    printer, pump, rabbit, rack, radio, ring, rod, rope, saddle, safe, saw, scarf, screen, shed, sheep, shirt, shoe, skate,
    ski, skirt, sled, slide, sock, stamp, stand, stool, suit, swing, table, tablet, tank, tent, tie, tile, tool, toy, train,
    tray, tree, vase, wheel, window, wine, wool, yacht`,

  /** Words that hold another by chance. Only languages that join their nouns need any. */
  notCompounds: '',

  titles,
};
