/** Other English and Spanish names, in folded form, for terms that the starter sheet uses. */
const SYNONYMS_BY_TERM = {
  armchair: ['easy chair', 'sillon'],
  art: ['painting', 'cuadro'],
  bed: ['cama'],
  bicycle: ['bike', 'bicicleta'],
  bookcase: ['bookshelf', 'bookshelves', 'librero'],
  box: ['carton', 'caja'],
  chair: ['silla'],
  crib: ['cuna'],
  desk: ['escritorio'],
  dresser: ['chest of drawers', 'bureau', 'comoda'],
  dryer: ['secadora'],
  file: ['filing'],
  grill: ['barbecue', 'bbq', 'asador'],
  lamp: ['lampara'],
  mattress: ['colchon'],
  microwave: ['microondas'],
  mirror: ['espejo'],
  mower: ['lawn mower', 'lawnmower'],
  nightstand: ['bedside table', 'night table', 'buro'],
  range: ['stove', 'oven', 'estufa'],
  refrigerator: ['fridge', 'refrigerador', 'nevera'],
  rug: ['carpet', 'alfombra'],
  shelving: ['shelf', 'shelves'],
  'side table': ['end table'],
  sideboard: ['buffet'],
  sofa: ['couch'],
  table: ['mesa'],
  tv: ['television', 'televisor'],
  wardrobe: ['closet', 'ropero'],
  washer: ['washing machine', 'lavadora'],
};

const TERM_BY_SYNONYM = new Map(
  Object.entries(SYNONYMS_BY_TERM).flatMap(([term, synonyms]) =>
    synonyms.map((synonym) => [synonym, term]),
  ),
);

export const SYNONYMS = [...TERM_BY_SYNONYM.keys()];
const SYNONYM_PATTERN = new RegExp(`\\b(?:${SYNONYMS.join('|')})\\b`, 'g');

export const replaceSynonyms = (foldedText: string): string =>
  foldedText.replace(SYNONYM_PATTERN, (synonym) => TERM_BY_SYNONYM.get(synonym) ?? synonym);
