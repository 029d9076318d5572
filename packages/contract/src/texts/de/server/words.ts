export const words = {
  fillers: `der, die, das, den, dem, des, ein, eine, einen, einem, einer, und, oder, in, im, am, an, auf, aus, bei, mit, von, vom, zu,
    zum, zur, für, nahe, nähe, in der nähe, ich, suche, bitte, günstig, günstige, günstiger, günstiges, billig, billige, billiger,
    billiges, preiswert`,

  category: {
    transport: 'Fahrzeug, Kfz, Kraftfahrzeug',
    'real-estate': 'Immobilie',
    goods: 'Waren',
    services: 'Dienstleistung, Dienstleister',
  },
  subcategory: {
    cars: 'Auto, Pkw, Pkws, Wagen, Personenwagen, Automobil',
    trucks: 'Lkws, Lastwagen, Lastkraftwagen, Laster, Truck, Nutzfahrzeug, Brummi',
    buses: 'Bus, Omnibus, Autobus',
    moto: 'Motorrad, Kraftrad, Krad',
    machinery: 'Baumaschine, Landmaschine, Arbeitsmaschine, Baufahrzeug',
    flats: 'Wohnung, Whg, Apartment, Apartments, Appartement, Appartment, Etagenwohnung, Bude',
    houses: 'Haus, Einfamilienhaus, EFH, Eigenheim, Wohnhaus',
    rooms: 'WG, WG-Zimmer, Wohngemeinschaft, Untermiete',
    land: 'Grundstück, Bauland, Baugrundstück, Bauplatz, Parzelle',
    commercial: 'Gewerbefläche, Gewerbeimmobilie, Gewerberäume, Gewerbeeinheit, Ladenlokal, Bürofläche',
    electronics: 'Technik, Elektrogeräte',
    home: 'Haushalt, Hausrat, Einrichtung',
    clothing: 'Bekleidung, Klamotten, Mode, Anziehsachen',
    kids: 'Kind, Kindersachen, Babysachen',
    sports: 'Sportartikel, Sportgeräte',
    'vehicle-parts': 'Autoteile, Ersatzteile, Kfz-Teile, Lkw-Teile, Teile, Autozubehör',
    repair: 'Reparatur, Handwerker, reparieren',
    moving: 'Umzug, Umzugshelfer, Umzugsfirma, Umzugsunternehmen, Möbeltransport',
    cleaning: 'Putzhilfe, Putzfrau, Putzkraft, Reinigungskraft, Haushaltshilfe, putzen',
    tutoring: 'Nachhilfe, Nachhilfelehrer, Unterricht, Privatunterricht',
    beauty: 'Kosmetikerin, Kosmetikstudio',
  },
  price: { free: 'verschenken, verschenke, geschenkt, kostenlos, gratis, umsonst' },
  value: {
    body: {
      hatchback:
        'Kleinwagen, Schrägheck, Fließheck, Kompaktwagen, Kleinstwagen, Stadtauto, Stadtflitzer, kleines Auto',
      saloon: 'Limo, Stufenheck, Sedan',
      estate: 'Kombis, Combi, Kombiwagen',
      suv: 'SUVs, Geländewagen, Geländefahrzeug, Offroader, Crossover',
      coupe: 'Coupés, Sportcoupé, Sportwagen',
      convertible: 'Cabrios, Cabriolet, Kabrio, Kabriolett, Roadster',
      mpv: 'Vans, Minivan, Großraumlimousine, Familienvan, Kompaktvan, Kleinbus',
      pickup: 'Pickup',
      'tractor-unit': 'SZM, Zugmaschine, Sattelschlepper, Sattelzug',
      tipper: 'Kipplaster, Muldenkipper',
      box: 'Kofferaufbau, Koffer-Lkw',
      van: 'Kastenwagen, Lieferwagen, Kleintransporter',
      flatbed: 'Pritschenwagen',
      curtainsider: 'Planenwagen, Planwagen, Tautliner, Curtainsider',
      refrigerated: 'Kühlwagen, Kühlkoffer, Kühllaster',
      tanker: 'Tanklaster, Tankfahrzeug',
      mixer: 'Fahrmischer',
      chassis: 'Chassis',
      trailer: 'Anhänger, Auflieger, Hänger, Trailer',
    },
    type: {
      minibus: 'Minibus',
      'city-bus': 'Stadtbus',
      coach: 'Fernbus',
      road: 'Naked Bike, Straßenmaschine',
      sport: 'Supersportler, Rennmaschine',
      touring: 'Reisemotorrad',
      cruiser: 'Chopper',
      'off-road': 'Motocross, Geländemotorrad, Crossmaschine',
      scooter: 'Motorroller, Moped, Mofa, Scooter',
      quad: 'ATV',
      loader: 'Radlader, Hoflader',
      tractor: 'Trecker, Schlepper, Bulldog',
      forklift: 'Stapler',
      bulldozer: 'Bulldozer, Raupe',
      harvester: 'Mähdrescher',
    },
    fuel: {
      petrol: 'Benziner, Benzinmotor, Ottomotor',
      diesel: 'Dieselmotor, Selbstzünder, Turbodiesel, Dieselfahrzeug',
      hybrid: 'Plug-in-Hybrid, PHEV, Hybridfahrzeug',
      electric: 'elektrisch, Stromer, Elektrofahrzeug, Elektroantrieb',
      gas: 'Gas, Autogas, LPG, CNG, Erdgas, Flüssiggas, Gasanlage, Gasantrieb',
    },
    gearbox: {
      manual: 'Schalter, Schaltung, Schaltwagen, Handschalter, Handschaltung, manuell, handgeschaltet',
      automatic: 'Automatikgetriebe, Automatic, Automat, automatisch',
    },
    drive: {
      front: 'Vorderradantrieb, Fronttriebler',
      rear: 'Hinterradantrieb, Hecktriebler',
      all: 'Allradantrieb, Allradler, 4x4, 4WD, AWD',
    },
    condition: {
      new: 'nagelneu, fabrikneu, unbenutzt, Neuware',
      'for-parts': 'defekt, Bastler, Bastlerfahrzeug, ausschlachten, Schlachtfest, Teileträger',
    },
    deal: {
      sale: 'kaufen, Kauf, zu verkaufen, verkaufen, verkaufe, Verkauf',
      'rent-month': 'mieten, Miete, zu vermieten, vermieten, Vermietung, pachten, Pacht',
      'rent-day': 'mieten, Miete, zur Miete, zu vermieten, tageweise, Kurzzeitmiete, pro Nacht',
    },
    floor: { 0: 'EG, Parterre' },
  },
  secondHand: 'gebraucht, Second Hand, Secondhand, aus zweiter Hand',

  attribute: {
    price: 'Preis, Budget, Kaltmiete',
    year: 'Bj, EZ, Erstzulassung, Jahr, Jahrgang, Modelljahr',
    mileageKm: 'Laufleistung, Tachostand, km-Stand',
    area: 'Wohnfläche, Wfl',
  },
  unit: {
    money: 'Euro, Franken',
    km: 'Kilometer, Kilometern',
    miles: 'Meilen',
    cc: 'ccm, cc, Kubik',
    hp: '',
    kW: 'kW',
    kg: 'Kilo',
    t: 'Tonnen, Tonner',
    h: 'h, Stunden, Betriebsstunden',
    m2: 'qm, Quadratmeter, Quadratmetern',
  },
  counted: {
    rooms:
      'Zimmer, Zimmern, Zi, Zim, Raum, Räume, Räumen, ZKB, Zimmerwohnung, Zimmerwohnungen, Raumwohnung, Raumwohnungen',
    seats: 'Sitze, Sitzen, Sitzer, Sitzplätze',
    axles: 'Achsen, Achser',
  },
  numbers: 'ein, zwei, drei, vier, fünf, sechs, sieben, acht, neun',
  range: {
    atMost: `bis, bis zu, bis max, bis maximal, unter, max, maximal, höchstens, weniger als, nicht mehr als, nicht über,
      billiger als, günstiger als, <`,
    atLeast:
      'ab, von, seit, über, min, mind, mindestens, wenigstens, mehr als, größer als, nicht älter als, >',
    before: 'vor, älter als',
    after: 'nach, neuer als, jünger als',
    about: 'ca, circa, etwa, um, um die, rund, ungefähr',
    between: 'zwischen',
    to: 'bis, und',
    orLess: 'oder weniger, oder älter, oder günstiger, und älter, abwärts',
    orMore: 'oder mehr, oder neuer, oder jünger, und mehr, und neuer, und jünger, aufwärts',
    thousand: 'k, Tsd, tausend',
  },

  shorthands: `Mietwohnung = Wohnung mieten; Eigentumswohnung = Wohnung kaufen; ETW = Wohnung kaufen;
    Ferienwohnung = Wohnung tageweise; Ferienhaus = Haus tageweise; Hauskauf = Haus kaufen;
    Erdgeschosswohnung = Wohnung Erdgeschoss; Einzimmerwohnung = 1 Zimmer Wohnung; Einraumwohnung = 1 Zimmer Wohnung;
    Zweizimmerwohnung = 2 Zimmer Wohnung; Zweiraumwohnung = 2 Zimmer Wohnung; Dreizimmerwohnung = 3 Zimmer Wohnung;
    Dreiraumwohnung = 3 Zimmer Wohnung; Vierzimmerwohnung = 4 Zimmer Wohnung; Vierraumwohnung = 4 Zimmer Wohnung;
    Fünfzimmerwohnung = 5 Zimmer Wohnung; Gebrauchtwagen = Auto gebraucht; Gebrauchtauto = Auto gebraucht; Neuwagen = Auto neu;
    Elektroauto = Auto Elektro; Elektroautos = Auto Elektro; E-Auto = Auto Elektro; E-Autos = Auto Elektro;
    Hybridauto = Auto Hybrid; Dieselauto = Auto Diesel; Automatikauto = Auto Automatik; Automatikwagen = Auto Automatik`,

  synonyms: `Sofa, Couch; Schlafsofa, Schlafcouch, Bettsofa; Ecksofa, Eckcouch; Handy, Handys, Smartphone, Mobiltelefon;
    Fernseher, TV, Fernsehgerät; Laptop, Notebook; Computer, PC, Rechner; Monitor, Bildschirm; Lautsprecher, Boxen;
    Kopfhörer, Headset, Ohrhörer; Kamera, Fotoapparat; Beamer, Projektor; Navi, Navigationsgerät, Navigationssystem;
    Gefrierschrank, Tiefkühlschrank, Tiefkühler; Gefriertruhe, Tiefkühltruhe; Spülmaschine, Geschirrspüler;
    Trockner, Wäschetrockner; Backofen, Backrohr; Einbauküche, EBK; Lampe, Leuchte; Kommode, Sideboard, Anrichte;
    Nachttisch, Nachtschrank; Vorhang, Gardine; Couchtisch, Wohnzimmertisch, Sofatisch; Fahrrad, Rad, Bike, Velo;
    E-Bike, Ebike, Pedelec, Elektrofahrrad; Damenfahrrad, Damenrad; Herrenfahrrad, Herrenrad; Kinderfahrrad, Kinderrad;
    Mountainbike, MTB; Heimtrainer, Ergometer, Hometrainer; Inliner, Inlineskates; Ski, Skier, Schi; Kinderwagen, Buggy;
    Babybett, Gitterbett; Spielzeug, Spielsachen; Kuscheltier, Plüschtier, Stofftier; Turnschuhe, Sneaker, Sportschuhe;
    Pullover, Pulli; Geldbörse, Portemonnaie, Geldbeutel; Uhr, Armbanduhr; Alufelgen, Alus, Leichtmetallfelgen;
    Anhängerkupplung, AHK; Klimaanlage, Klima; Sitzheizung, SHZ; Wohnmobil, Reisemobil, Camper; Aufzug, Fahrstuhl, Lift;
    Stellplatz, Parkplatz; Dachgeschoss, DG; Wohnberechtigungsschein, WBS; Geige, Violine; Klavier, Piano;
    Schallplatte, Vinyl, LP; Friseur, Frisör; Mathe, Mathematik; Babysitter, Kinderbetreuung`,

  things: `Bad, Ball, Bank, Bett, Bild, Boot, Buch, Dach, Decke, Fass, Felge, Fell, Glas, Gold, Grill, Hase, Helm, Hemd, Herd,
    Holz, Hose, Huhn, Hund, Hut, Jacke, Kabel, Kanu, Katze, Kette, Kiste, Kleid, Korb, Liege, Mantel, Matte, Maus, Münze, Ofen,
    Pferd, Pool, Pumpe, Puppe, Regal, Reifen, Ring, Rock, Säge, Sattel, Schal, Schrank, Schuh, Sessel, Spiel, Stuhl, Tasche,
    Tasse, Teller, Tisch, Topf, Tor, Tür, Vase, Waage, Wanne, Wein, Wiege, Wolle, Zaun, Zelt`,

  notCompounds: `praktisch, automatisch, vollautomatisch, optisch, fantastisch, phantastisch, romantisch, identisch, elastisch,
    akustisch, magnetisch, authentisch, kritisch, theoretisch, quadratisch, energetisch, ästhetisch, asiatisch, britisch,
    exotisch, synthetisch, pneumatisch, realistisch, minimalistisch, hundert, Spieler, Beispiel, Verkleidung, Bekleidung,
    Kleidung, Datenbank, ergreifen, zugreifen, Mitteilung`,
};
